import { countColumns } from '../../primitives/countColumns';
import { findSearchMatch } from '../../primitives/findSearchMatch';
import { trimBeforeMatch } from '../../ui/trimBeforeMatch';

export const SUBJECT_LINE_COUNT = 3;
// What one line of a row's subject holds on a narrow phone.
const LINE_COLUMN_COUNT = 22;
const LARGE_TEXT_LINE_COLUMN_COUNT = 12;

/** Drops the start of `subject` if the match of `searchText` could lie past a row's last line. */
export function getSubjectExcerpt(subject: string, searchText: string, isLargeText: boolean) {
  const match = findSearchMatch(subject, searchText);
  if (!match) return subject;
  const lineColumnCount = isLargeText ? LARGE_TEXT_LINE_COLUMN_COUNT : LINE_COLUMN_COUNT;
  const matchEndColumn = countColumns(subject.slice(0, match.endIndex));
  if (matchEndColumn <= lineColumnCount * SUBJECT_LINE_COUNT) return subject;
  return trimBeforeMatch(subject, match.startIndex, lineColumnCount);
}
