import manifest from '../../../functions/package.json';
import lockfile from '../../../package-lock.json';

const dependencies = Object.entries({ ...manifest.dependencies, ...manifest.devDependencies });

// A deployment uploads functions/ without the workspace's lockfile.
test.each(dependencies)('%s is pinned to the version that the tests run', (name, version) => {
  const { packages } = lockfile;
  const installed = packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`];

  expect(version).toBe(installed.version);
});
