import { join } from 'node:path';
import packageManifest from '../package.json';
import { collectLicenses } from '../scripts/collectLicenses';
import notices from '../src/features/settings/licenses.json';

test('licenses.json is current; `npm run licenses` updates it', () => {
  expect(notices).toEqual(collectLicenses(join(__dirname, '..')));
});

test('every direct dependency has a copyright notice', () => {
  const creditedNames = notices
    .filter(({ text }) => /copyright/i.test(text))
    .flatMap(({ packages }) => packages.map(({ name }) => name));

  expect(creditedNames).toEqual(expect.arrayContaining(Object.keys(packageManifest.dependencies)));
});
