import type { BodyLine } from './bodyLine';
import { isFixedWidthLine, isProseLine } from './classifyLine';
import { groupAdjacent } from './groupAdjacent';

/** Consecutive lines at one quote depth that are laid out in one way. */
export interface Section {
  quoteDepth: number;
  isFixedWidth: boolean;
  followsBlankLine: boolean;
  lines: BodyLine[];
}

const DIFF_HEADER = /^(?:@@ -\d|diff -|\+\+\+ \S|\*\*\* \d+,\d)/;
const DIFF_LINE = /^[-+!@\\]/;
const SENTENCE_END = /[.?!:]$/;
/** Between two fixed-width lines, fewer lines of prose are a comment or a table cell. */
const MIN_ENCLOSED_PROSE_LINE_COUNT = 3;
const MIN_FULL_LINE_WIDTH = 60;

function splitIntoParagraphs(lines: BodyLine[]): Section[] {
  const runs = groupAdjacent(lines, ({ text, quoteDepth }) => (text === '' ? null : quoteDepth));
  return runs.flatMap(({ key: quoteDepth, items }, index) => {
    if (quoteDepth === null) return [];
    return {
      quoteDepth,
      isFixedWidth: false,
      followsBlankLine: runs[index - 1]?.key === null,
      lines: items,
    };
  });
}

/** True when `line` carries on a sentence from `previousLine`, however much it resembles code. */
function continuesSentence(line: BodyLine, previousLine: BodyLine): boolean {
  return (
    previousLine.width >= MIN_FULL_LINE_WIDTH &&
    previousLine.indent === line.indent &&
    /^["(]?\w/.test(line.text) &&
    !/[.?!:;]$/.test(previousLine.text) &&
    isProseLine(previousLine)
  );
}

function findFixedWidthLines(lines: BodyLine[]): Set<BodyLine> {
  const fixedWidthLines = new Set<BodyLine>();
  lines.forEach((line, index) => {
    if (!isFixedWidthLine(line)) return;
    const previousLine = lines[index - 1];
    if (previousLine && !fixedWidthLines.has(previousLine) && continuesSentence(line, previousLine))
      return;
    fixedWidthLines.add(line);
  });
  return fixedWidthLines;
}

function isProseRun(lines: BodyLine[], isEnclosed: boolean): boolean {
  if (isEnclosed) return lines.filter(isProseLine).length >= MIN_ENCLOSED_PROSE_LINE_COUNT;
  return lines.some(
    (line) => isProseLine(line) || (/^[A-Z]/.test(line.text) && SENTENCE_END.test(line.text)),
  );
}

/** Lines beside a fixed-width line are fixed-width too, unless they are clearly prose. */
function splitParagraph(paragraph: Section): Section[] {
  const fixedWidthLines = findFixedWidthLines(paragraph.lines);
  if (fixedWidthLines.size === 0) return [paragraph];
  const runs = groupAdjacent(paragraph.lines, (line) => fixedWidthLines.has(line));
  return runs.map(({ key: isFixedWidth, items: lines }, index) => ({
    quoteDepth: paragraph.quoteDepth,
    isFixedWidth: isFixedWidth || !isProseRun(lines, index > 0 && index < runs.length - 1),
    followsBlankLine: index === 0 && paragraph.followsBlankLine,
    lines,
  }));
}

/** Merges neighbouring fixed-width sections, so that a listing scrolls as one piece. */
function appendSection(sections: Section[], section: Section): void {
  const { quoteDepth, lines } = section;
  const lastSection = sections.at(-1);
  const continuesListing =
    lastSection?.isFixedWidth &&
    lastSection.quoteDepth === quoteDepth &&
    (section.isFixedWidth || lines.every((line) => line.indent > 0 && !isProseLine(line)));
  if (!continuesListing) {
    sections.push(section);
    return;
  }
  if (section.followsBlankLine)
    lastSection.lines.push({ quoteDepth, indent: 0, text: '', width: 0 });
  for (const line of lines) lastSection.lines.push(line);
}

export function splitIntoSections(lines: BodyLine[]): Section[] {
  const sections: Section[] = [];
  let isInDiff = false;
  for (const paragraph of splitIntoParagraphs(lines)) {
    isInDiff =
      paragraph.lines.some(({ text }) => DIFF_HEADER.test(text)) ||
      (isInDiff && paragraph.lines.every(({ indent, text }) => indent > 0 || DIFF_LINE.test(text)));
    const parts = isInDiff ? [{ ...paragraph, isFixedWidth: true }] : splitParagraph(paragraph);
    for (const section of parts) appendSection(sections, section);
  }
  return sections;
}
