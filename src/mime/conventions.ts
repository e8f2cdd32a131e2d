/** The line that starts a signature (RFC 3676, section 4.3). */
export const SIGNATURE_SEPARATOR = '-- ';

/** The Followup-To value that asks for replies by e-mail (RFC 5536, section 3.2.6). */
export const POSTER_KEYWORD = 'poster';
