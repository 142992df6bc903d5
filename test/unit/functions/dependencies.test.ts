import functionsLockfile from '../../../functions/package-lock.json';
import rootLockfile from '../../../package-lock.json';

/** Lists each installed package as "name@version". */
function listPackages({ packages }) {
  return Object.entries(packages)
    .filter(([location]) => location.includes('node_modules/'))
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

// docs/deploy.md gives the commands that regenerate functions/package-lock.json.
test('a deployment installs only versions that the tests run', () => {
  const testedPackages = new Set(listPackages(rootLockfile));

  expect(listPackages(functionsLockfile).filter((entry) => !testedPackages.has(entry))).toEqual([]);
});
