const MEBIBYTE = 1024 * 1024;
const SECONDS_PER_HOUR = 3600;

/** Text limits count Unicode code points. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_SEGMENT_TEXT_LENGTH = 2000;
export const MAX_VOCABULARY_TERM_LENGTH = 50;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_TOKEN_LENGTH = 20_000;

export const MAX_VOCABULARY_TERM_COUNT = 100;
export const MAX_TAGS_PER_USER = 1000;
export const MAX_TAGS_PER_NOTE = 50;
export const MAX_BOOKMARKS_PER_NOTE = 1000;
export const MAX_ANSWERS_PER_NOTE = 500;
export const MAX_NOTES_PER_USER = 100_000;
export const MAX_SESSIONS_PER_USER = 100;

/** The server remembers each deleted id. At these counts it refuses creations, never a deletion. */
export const MAX_DELETED_NOTES_PER_USER = 200_000;
export const MAX_DELETED_TAGS_PER_USER = 20_000;
export const MAX_DELETED_BOOKMARKS_PER_NOTE = 10_000;

export const MAX_AUDIO_BYTE_COUNT = 500 * MEBIBYTE;
export const MAX_UPLOAD_PART_BYTE_COUNT = MEBIBYTE;
export const MAX_AUDIO_DURATION_SEC = 12 * SECONDS_PER_HOUR;

export const RECORDING_CAP_SEC = {
  quick: SECONDS_PER_HOUR / 2,
  meeting: 4 * SECONDS_PER_HOUR,
} as const;

/** Per UTC month. The Teams value applies to each seat. */
export const MONTHLY_LIMIT_MINUTES = { free: 30, solo: 1200, teams: 3000 } as const;
export const TEAM_SEAT_COUNT = 5;

export const REQUEST_TIMEOUT_MS = 30_000;

/** Sync delivers segments in pages of this size, so that one new segment resends one page. */
export const SEGMENT_PAGE_SIZE = 100;
/** The maximum length of `Note.peaks`. */
export const WAVEFORM_PEAK_COUNT = 120;
/** The largest value in `Note.peaks`. */
export const MAX_PEAK = 255;
