export const MEGABYTE = 1024 * 1024;

export const MAX_LINE_BYTES = 1 * MEGABYTE;
export const MAX_ARTICLE_BYTES = 16 * MEGABYTE;
export const MAX_MIME_DEPTH = 20;
export const MAX_MIME_PART_COUNT = 500;
export const MAX_GROUP_COUNT = 500_000;
export const MAX_NEWSRC_BYTES = 20 * MEGABYTE;
