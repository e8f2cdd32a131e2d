import { splitIntoSlices } from '../primitives/splitIntoSlices';
import { SIGNATURE_SEPARATOR } from './conventions';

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

/** Returns the text that precedes the content of `line`, starting at that of `previous`. */
function joinLine(previous: FlowedLine | undefined, line: FlowedLine, deletesSpace: boolean) {
  if (!previous) return line.prefix;
  if (!isSoftBreak(previous, line)) return `${previous.content}\n${line.prefix}`;
  return deletesSpace ? previous.content.slice(0, -1) : previous.content;
}

/** Joins format=flowed text (RFC 3676) with LF line ends. `deletesSpace` is DelSp=yes. */
export function joinFlowedLines(text: string, deletesSpace: boolean): string {
  const pieces: string[] = [];
  let lastLine: FlowedLine | undefined;
  for (const slice of splitIntoSlices(text, '\n')) {
    const lines = slice.split('\n').map(parseLine);
    const joinedLines = lines.map((line, index) =>
      joinLine(lines[index - 1] ?? lastLine, line, deletesSpace),
    );
    pieces.push(joinedLines.join(''));
    lastLine = lines.at(-1);
  }
  return pieces.join('') + (lastLine?.content ?? '');
}
