import deployManifest from '../../../functions/package.json';
import rootManifest from '../../../package.json';

it('deploys the package versions that the tests run', () => {
  expect(rootManifest.devDependencies).toMatchObject(deployManifest.dependencies);
});
