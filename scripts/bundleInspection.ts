import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** The parts of the metadata.json of `expo export` that are read here. */
interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

interface BundleReport {
  platform: string;
  bundleBytes: number;
  assetBytes: number;
  moduleCount: number;
}

// Source map paths are relative to the project root.
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test)\//;
const ENTRY_SOURCE_PATTERN = /^\/?index\.ts$/;

function readJson<Contents>(filePath: string): Contents {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Contents;
}

function assertProductionSources(platform: string, sources: string[]): void {
  // A change in the path format would otherwise make the next check pass for any bundle.
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list the entry point index.ts.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
}

/** Measures each exported bundle. Throws if one contains a module from dev/ or test/. */
export function inspectBundles(outputDirectory: string): BundleReport[] {
  const resolvePath = (relativePath: string) => path.join(outputDirectory, relativePath);
  const getFileSize = (relativePath: string) => statSync(resolvePath(relativePath)).size;
  const { fileMetadata } = readJson<ExportMetadata>(resolvePath('metadata.json'));

  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => {
    const { sources } = readJson<{ sources: string[] }>(resolvePath(`${bundle}.map`));
    assertProductionSources(platform, sources);
    return {
      platform,
      bundleBytes: getFileSize(bundle),
      assetBytes: assets.reduce((total, asset) => total + getFileSize(asset.path), 0),
      moduleCount: sources.length,
    };
  });
}
