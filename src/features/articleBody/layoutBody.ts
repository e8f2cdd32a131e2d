import { SIGNATURE_SEPARATOR } from '../../mime/conventions';
import { splitIntoSlices } from '../../primitives/splitIntoSlices';
import type { TextBlock } from './bodyBlock';
import { expandTabs, getCommonIndent, parseLine, parseUnquotedLine } from './bodyLine';
import { isAttribution } from './isAttribution';
import { normalizeQuoteMarks } from './normalizeQuoteMarks';
import { indentLines, reflowLines } from './reflowLines';
import { splitIntoChunks } from './splitIntoChunks';
import { splitIntoSections, type Section } from './splitIntoSections';

interface LayoutOptions {
  /** Shows fixed-width text as sent, quote marks included. */
  isOriginal?: boolean;
  isReflowEnabled?: boolean;
}

type LabelledSection = Section & Pick<TextBlock, 'kind'>;

/** Fewer lines that start with ">" in a signature are part of a drawing. */
const MIN_TRAILING_QUOTE_LINE_COUNT = 3;
const NOMINAL_LINE_LENGTH = 74;
/** Longer text keeps its original layout, because parsing holds several objects per line. */
const MAX_PARSED_LINE_COUNT = 250_000;

/** Counts the lines that `text` takes when it is hard-wrapped. */
export function countWrappedLines(text: string): number {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / NOMINAL_LINE_LENGTH)), 0);
}

function parseText(rawLines: string[]): LabelledSection[] {
  const sections = splitIntoSections(normalizeQuoteMarks(rawLines).map(parseLine));
  return sections.map((section, index) => {
    const precedesQuote = (sections[index + 1]?.quoteDepth ?? 0) > section.quoteDepth;
    return precedesQuote && isAttribution(section.lines)
      ? { ...section, kind: 'attribution', isFixedWidth: false }
      : { ...section, kind: 'text' };
  });
}

function parseSignature(rawLines: string[]): LabelledSection[] {
  const sections = splitIntoSections(rawLines.map(parseUnquotedLine));
  return sections.map((section) => ({ ...section, kind: 'signature' }));
}

/** A reply that is written above its quote has the quote after the signature. */
function countSignatureLines(rawLines: string[]): number {
  let quotedLineCount = 0;
  for (const [index, rawLine] of rawLines.entries()) {
    quotedLineCount = rawLine.startsWith('>') ? quotedLineCount + 1 : 0;
    if (quotedLineCount === MIN_TRAILING_QUOTE_LINE_COUNT) return index + 1 - quotedLineCount;
  }
  return rawLines.length;
}

function parseBody(rawLines: string[]): LabelledSection[] {
  const separatorIndex = rawLines.lastIndexOf(SIGNATURE_SEPARATOR);
  if (separatorIndex === -1) return parseText(rawLines);
  const trailingLines = rawLines.slice(separatorIndex + 1);
  const signatureLineCount = countSignatureLines(trailingLines);
  return [
    ...parseText(rawLines.slice(0, separatorIndex)),
    ...parseSignature(trailingLines.slice(0, signatureLineCount)),
    ...parseText(trailingLines.slice(signatureLineCount)),
  ];
}

function formatLines({ lines, isFixedWidth }: Section, isReflowEnabled: boolean): string[] {
  if (!isFixedWidth) return isReflowEnabled ? reflowLines(lines) : indentLines(lines);
  const commonIndent = getCommonIndent(lines);
  return lines.map(({ indent, text }) => text && ' '.repeat(indent - commonIndent) + text);
}

function layoutOriginal(bodyText: string): TextBlock[] {
  const chunks = splitIntoSlices(bodyText, '\n').flatMap((slice) =>
    splitIntoChunks(slice.split('\n').map(expandTabs), true),
  );
  return chunks.map((text, index) => ({
    key: `original-${index}`,
    kind: 'text',
    text,
    isFixedWidth: true,
    hasRule: false,
    quoteDepth: 0,
    gapDepth: null,
    lineCount: countWrappedLines(text),
  }));
}

/** Lays out an article's text, which has LF line ends, as the rows of a list. No quote is folded. */
export function layoutBody(
  bodyText: string,
  { isOriginal = false, isReflowEnabled = true }: LayoutOptions = {},
): TextBlock[] {
  if (bodyText.trim() === '') return [];
  const rawLines = bodyText.split('\n', MAX_PARSED_LINE_COUNT + 1);
  if (isOriginal || rawLines.length > MAX_PARSED_LINE_COUNT) {
    return layoutOriginal(bodyText.trimEnd());
  }
  const sections = parseBody(rawLines);
  return sections.flatMap((section, sectionIndex) => {
    const { kind, isFixedWidth, quoteDepth } = section;
    const previousSection = sections[sectionIndex - 1];
    const gapDepth = previousSection ? Math.min(previousSection.quoteDepth, quoteDepth) : null;
    const startsSignature = kind === 'signature' && previousSection?.kind !== 'signature';
    const chunks = splitIntoChunks(formatLines(section, isReflowEnabled), isFixedWidth);
    return chunks.map((text, chunkIndex) => ({
      key: `${sectionIndex}-${chunkIndex}`,
      kind,
      text,
      isFixedWidth,
      hasRule: startsSignature && chunkIndex === 0,
      quoteDepth,
      gapDepth: chunkIndex === 0 ? gapDepth : null,
      lineCount: countWrappedLines(text),
    }));
  });
}
