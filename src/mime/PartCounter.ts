import { AppError } from '../primitives/AppError';
import { MAX_MIME_PART_COUNT } from '../primitives/limits';

/** Counts the MIME parts and embedded files of one article, across all levels of nesting. */
export class PartCounter {
  private partCount = 0;

  countPart(): void {
    this.partCount++;
    if (this.partCount > MAX_MIME_PART_COUNT) {
      throw new AppError('limitExceeded', `MIME part count exceeds ${MAX_MIME_PART_COUNT}`);
    }
  }
}
