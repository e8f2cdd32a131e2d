/** The charsets that the user can choose, by IANA name. */
export const CHARSET_CHOICES = [
  { charset: 'utf-8', label: 'Unicode (UTF-8)' },
  { charset: 'iso-8859-1', label: 'Western (ISO-8859-1)' },
  { charset: 'iso-8859-15', label: 'Western (ISO-8859-15)' },
  { charset: 'big5', label: 'Chinese, traditional (Big5)' },
  { charset: 'gb18030', label: 'Chinese, simplified (GB)' },
  { charset: 'iso-2022-jp', label: 'Japanese (ISO-2022-JP)' },
  { charset: 'shift_jis', label: 'Japanese (Shift JIS)' },
  { charset: 'euc-jp', label: 'Japanese (EUC-JP)' },
  { charset: 'euc-kr', label: 'Korean (EUC-KR)' },
  { charset: 'iso-8859-2', label: 'Central European (ISO-8859-2)' },
  { charset: 'windows-1250', label: 'Central European (Windows-1250)' },
  { charset: 'koi8-r', label: 'Cyrillic (KOI8-R)' },
  { charset: 'koi8-u', label: 'Cyrillic (KOI8-U)' },
  { charset: 'windows-1251', label: 'Cyrillic (Windows-1251)' },
  { charset: 'iso-8859-7', label: 'Greek (ISO-8859-7)' },
  { charset: 'windows-1254', label: 'Turkish (Windows-1254)' },
  { charset: 'windows-1257', label: 'Baltic (Windows-1257)' },
  { charset: 'windows-1255', label: 'Hebrew (Windows-1255)' },
  { charset: 'windows-1256', label: 'Arabic (Windows-1256)' },
];

// The longest name that RFC 2978 allows.
const MAX_CHARSET_NAME_LENGTH = 40;

/** `charset` can be any label that an article declares. */
export function getCharsetLabel(charset: string): string {
  const choice = CHARSET_CHOICES.find((candidate) => candidate.charset === charset.toLowerCase());
  return choice?.label ?? charset.slice(0, MAX_CHARSET_NAME_LENGTH);
}
