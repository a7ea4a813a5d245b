export const MAX_RECORDING_MS = 2 * 60 * 60 * 1000;
export const MAX_IMPORT_BYTES = 2_000_000_000;
export const MAX_PDF_TEXT_BYTES = 100_000_000;
export const MAX_NOTE_CHARS = 200_000;
export const MAX_TITLE_CHARS = 300;
export const MAX_QUERY_CHARS = 200;
export const MAX_SEARCH_RESULTS = 50;
export const SEARCH_DEBOUNCE_MS = 150;
export const MAX_TAG_CHARS = 40;
export const MAX_AUTO_TAGS = 5;
/** Any further ones stay plain text, since the graph's links grow with the square of this. */
export const MAX_HASHTAGS = 100;
/** Any note is read to its end; a longer document is judged by this much of its opening. */
export const MAX_ANALYZED_CHARS = MAX_TITLE_CHARS + 1 + MAX_NOTE_CHARS;
export const MAX_JOB_RETRIES = 3;
export const MAX_LABELLED_NODES = 300;
export const MODEL_HEADROOM_BYTES = 500_000_000;
export const REWRITE_CHUNK_TOKENS = 1500;
