const MEGABYTE = 1024 * 1024;

export const MAX_PAGE_COUNT = 50;
export const MAX_CHARACTER_COUNT = 200_000;
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
// A parsed XML tree takes about 30 times the size of its source.
export const MAX_UNPACKED_XML_BYTES = 8 * MEGABYTE;
