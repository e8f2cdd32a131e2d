import { getPlainText } from './getPlainText';

/** A run of the article's text. With both `textPart` and `htmlPart`, they are alternatives. */
export interface TextSection {
  textPart: string;
  htmlPart?: string;
  declaredCharset?: string;
  unknownCharset?: string;
}

function isEmptySection({ textPart, htmlPart }: TextSection): boolean {
  return textPart === '' && htmlPart === undefined;
}

/** Joins consecutive sections. The first charset label represents them all. */
export function joinSections(allSections: TextSection[]): TextSection {
  const sections = allSections.filter((section) => !isEmptySection(section));
  const htmlParts = sections.flatMap(({ htmlPart }) => htmlPart ?? []);
  // Plain text is displayed in preference to HTML, so it must cover the HTML-only sections too.
  const hasPlainText = sections.some(({ textPart }) => textPart !== '');
  return {
    textPart: hasPlainText ? sections.map(getPlainText).join('\n\n') : '',
    htmlPart: htmlParts.length > 0 ? htmlParts.join('\n') : undefined,
    declaredCharset: allSections.find((section) => section.declaredCharset)?.declaredCharset,
    unknownCharset: sections.find((section) => section.unknownCharset)?.unknownCharset,
  };
}

/** Takes the plainest text and the richest HTML; alternatives are in order of richness. */
export function mergeAlternatives(sections: TextSection[]): TextSection {
  const plainSection = sections.find(({ textPart }) => textPart !== '');
  const htmlSection = sections.filter(({ htmlPart }) => htmlPart !== undefined).at(-1);
  return { textPart: '', ...(plainSection ?? htmlSection), htmlPart: htmlSection?.htmlPart };
}
