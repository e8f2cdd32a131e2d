const SIGNATURE_SEPARATOR = '-- ';

interface FlowedLine {
  /** The quote marks as sent, with the space that follows them. */
  prefix: string;
  quoteDepth: number;
  content: string;
}

function parseLine(line: string): FlowedLine {
  if (!line.startsWith('>')) {
    const content = line.startsWith(' ') ? line.slice(1) : line;
    // Without its stuffed space, this line would be displayed as a quote.
    return { prefix: content.startsWith('>') ? ' ' : '', quoteDepth: 0, content };
  }
  // "> > text" counts as depth 2, or joining would move its second mark into the sentence.
  const marks = /^[> ]+/.exec(line)?.[0] ?? '';
  const prefix = marks.slice(0, marks.lastIndexOf('>') + 2);
  return {
    prefix,
    quoteDepth: prefix.replaceAll(' ', '').length,
    content: line.slice(prefix.length),
  };
}

function isSoftBreak(previous: FlowedLine, next: FlowedLine): boolean {
  return (
    previous.content.endsWith(' ') &&
    previous.quoteDepth === next.quoteDepth &&
    previous.content !== SIGNATURE_SEPARATOR &&
    next.content !== SIGNATURE_SEPARATOR
  );
}

/** Joins format=flowed text (RFC 3676) with LF line ends. `deletesSpace` is DelSp=yes. */
export function joinFlowedLines(text: string, deletesSpace: boolean): string {
  const lines = text.split('\n').map(parseLine);
  const pieces = lines.map((line, index) => {
    const nextLine = lines[index + 1];
    if (!nextLine) return line.content;
    if (!isSoftBreak(line, nextLine)) return `${line.content}\n${nextLine.prefix}`;
    return deletesSpace ? line.content.slice(0, -1) : line.content;
  });
  return (lines[0]?.prefix ?? '') + pieces.join('');
}
