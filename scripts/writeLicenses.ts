import { writeFileSync } from 'node:fs';
import { collectLicenses } from './collectLicenses';

const OUTPUT_PATH = 'src/features/settings/licenses.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicenses(process.cwd()), null, 2)}\n`);
