/** An entry of licenses.json: one licence text and the packages that share it. */
export interface LicenseNotice {
  packages: { name: string; license: string }[];
  text: string;
}

export interface LicensedWork {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

const PALETTE_CREDIT: LicensedWork = {
  name: 'Gryt theme',
  license: 'MIT',
  text: 'Bobbin’s palette and proportions follow the MIT-licensed theme of Gryt (github.com/Gryt-chat).',
};

/** Loads licenses.json on first use. `npm run licenses` regenerates that file. */
export function listLicensedWorks(): LicensedWork[] {
  const notices: LicenseNotice[] = require('./licenses.json');
  const works = notices
    .flatMap(({ packages, text }) => packages.map((entry) => ({ ...entry, text })))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
  return [PALETTE_CREDIT, ...works];
}
