import type { SqlParameter } from './Database';

export const PAGE_SIZE = 40;

/** The sort key of the last row of the previous page. Lists run from newest to oldest. */
export interface PageCursor {
  date: number;
  id: number;
}

export const FIRST_PAGE_CURSOR: PageCursor = { date: Number.MAX_SAFE_INTEGER, id: 0 };

export interface SqlCondition {
  condition: string;
  parameters: SqlParameter[];
}
