import iconv from 'iconv-lite';

export const ISO_2022_JP_CODEC = 'iso2022jp';

// Browsers read the ISO-8859-1 label as Windows-1252, which defines bytes 0x80 to 0x9F.
export const LATIN_1_CODEC = 'windows1252';

// Labels that iconv-lite lacks, or that the WHATWG Encoding Standard maps to a superset.
const LABELS_BY_CODEC = {
  [LATIN_1_CODEC]:
    'iso88591 88591 latin1 isolatin1 l1 csisolatin1 isoir100 cp819 ibm819 ansi ' +
    'ascii usascii us csascii ansix341968 iso646us 646',
  [ISO_2022_JP_CODEC]: 'csiso2022jp iso2022jp1 iso2022jp2 iso2022jpms cp50220 cp50221 jis',
  windows1254: 'iso88599 latin5 l5 csisolatin5 isoir148',
  windows874: 'iso885911 tis620 dos874',
  iso88596: 'iso88596e iso88596i csiso88596e csiso88596i',
  iso88597: 'suneugreek',
  iso88598: 'csiso88598e csiso88598i logical visual',
  iso885915: 'csisolatin9 latin0',
  koi8r: 'koi koi8',
  maccyrillic: 'macukrainian',
  maccenteuro: 'macce',
  gb18030: 'gb2312 gb231280 csgb2312 csiso58gb231280 isoir58 euccn cngb gbk',
  big5: 'xbig5 big5eten',
  eucjp: 'cseucpkdfmtjapanese',
  utf8: 'unicode20utf8',
  utf7: 'unicode11utf7 csunicode11utf7 unicode20utf7',
  utf16: 'unicode csunicode ucs2 iso10646ucs2 unicodefeff',
  utf16be: 'unicodefffe',
};

const CODECS_BY_LABEL = new Map(
  Object.entries(LABELS_BY_CODEC).flatMap(([codec, labels]) =>
    labels.split(' ').map((label) => [label, codec] as const),
  ),
);

// iconv-lite accepts these names of Buffer encodings, which are not charsets.
const BUFFER_ENCODINGS = new Set(['base64', 'binary', 'hex']);

/** Removes case, punctuation, an "x-" prefix and a ":1987" suffix, then resolves aliases. */
export function normalizeCharsetLabel(label: string): string {
  const name = label.toLowerCase().replace(/^x-|:\d{4}$|[^a-z0-9]/g, '');
  return CODECS_BY_LABEL.get(name) ?? name;
}

/** Returns the name of the decoder for a charset label, or null when the label is unknown. */
export function findCodec(label: string): string | null {
  const codec = normalizeCharsetLabel(label);
  if (BUFFER_ENCODINGS.has(codec)) return null;
  return codec === ISO_2022_JP_CODEC || iconv.encodingExists(codec) ? codec : null;
}

/** False for UTF-7, UTF-16 and UTF-32, where printable ASCII bytes can encode other characters. */
export function isAsciiCompatible(label: string): boolean {
  return !/^(?:utf7|utf16|utf32|ucs4)/.test(normalizeCharsetLabel(label));
}
