import { GUTTER, radii, textVariants, type Colors, type TextVariant } from '../../ui/tokens';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

interface DocumentTheme {
  scheme: 'dark' | 'light';
  colors: Colors;
  /** The system's and the app's text scale combined. */
  fontScale: number;
}

// The policy blocks font files, so the document uses the system's typefaces.
function formatStyleSheet({ scheme, colors, fontScale }: DocumentTheme): string {
  function formatTextSize(variant: TextVariant): string {
    const { fontSize, lineHeight } = textVariants[variant];
    return `font-size: ${fontSize * fontScale}px; line-height: ${lineHeight / fontSize}`;
  }
  return `
    html { color-scheme: ${scheme}; background: ${colors.background};
      -webkit-text-size-adjust: 100% }
    body { margin: ${GUTTER}px ${GUTTER + 4}px; color: ${colors.text}; ${formatTextSize('body')};
      font-family: system-ui, sans-serif; overflow-wrap: break-word }
    p, ul, ol, dl, pre, table, blockquote, figure { margin: 12px 0 }
    ul, ol { padding-inline-start: 1.5em }
    h1, h2, h3, h4, h5, h6 { margin: 16px 0 8px; ${formatTextSize('heading')} }
    h1 { ${formatTextSize('title')} }
    a[href] { color: ${colors.violet} }
    small { color: ${colors.muted} }
    img { max-width: 100%; border-radius: ${radii.field}px }
    hr { border: 0; border-top: 1px solid ${colors.border} }
    pre, code, tt, kbd, samp { font-family: ui-monospace, monospace; ${formatTextSize('code')} }
    pre { white-space: pre-wrap }
    table { display: block; overflow-x: auto; border-collapse: collapse }
    th, td { padding: 6px 12px 6px 0; border-bottom: 1px solid ${colors.border};
      vertical-align: top }
    th:not([align]) { text-align: start }
    blockquote { padding-inline-start: 10px; border-inline-start: 3px solid; color: ${colors.blue} }
    blockquote blockquote { color: ${colors.green} }
    blockquote blockquote blockquote { color: ${colors.amber} }
    blockquote blockquote blockquote blockquote { color: ${colors.violet} }
    .notice, a.image, a.file { color: ${colors.muted}; ${formatTextSize('metadata')} }
    a.image, a.file { display: block; margin-top: 12px; text-decoration: none }
    a.image img { display: block; margin-bottom: 6px }
    .notice, a.file { padding: 9px 14px; border: 1px solid ${colors.border};
      border-radius: ${radii.field}px; background: ${colors.surface} }
    a.file b { display: block; color: ${colors.text}; ${formatTextSize('secondary')} }`;
}

/** Wraps sanitised `markup` in a document that has the app's theme and can load nothing. */
export function formatHtmlDocument(markup: string, theme: DocumentTheme): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>Message</title>
<style>${formatStyleSheet(theme)}</style>
</head>
<body>${markup}</body>
</html>`;
}
