// firestore.rules and storage.rules repeat some of these values, and ruleLimits.test.ts compares them by name.

export const MAX_NAME_LENGTH = 20;
export const MAX_CLASS_NAME_LENGTH = 60;
export const JOIN_CODE_LENGTH = 6;
export const MAX_CLASS_SIZE = 200;
export const MAX_WRONG_CODE_COUNT = 100;
export const WRONG_CODE_WINDOW_MS = 10 * 60_000;

export const HEARTBEAT_INTERVAL_MS = 5_000;
export const MAX_MISSED_HEARTBEAT_COUNT = 3;
/** After this long without an update of `presence/hub`, a join is refused with `hub_offline`. */
export const HUB_PRESENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * MAX_MISSED_HEARTBEAT_COUNT;
/** After this long without a heartbeat, a student's name can be taken over and their identity is reconfirmed. */
export const STUDENT_IDLE_TIMEOUT_MS = 10 * 60_000;

export const COMMAND_TTL_MS = 12 * 60 * 60_000;
export const FRAME_TTL_MS = 60 * 60_000;
/** The rules accept an `expiresAt` this far beyond its TTL, because the writer's clock can be ahead. */
export const MAX_CLOCK_SKEW_MS = 24 * 60 * 60_000;

/** Production Firestore allows 20 rule lookups in one batch. */
export const MAX_CHUNK_COUNT = 20;
export const MAX_CHUNK_BASE64_LENGTH = 200_000;
export const MAX_PRESENTING_LONG_EDGE_PX = 1280;
export const MAX_DEMO_LONG_EDGE_PX = 640;

export const MAX_MESSAGE_LENGTH = 500;
export const MIN_MESSAGE_INTERVAL_MS = 2_000;

export const MAX_LINK_TITLE_LENGTH = 200;
export const MAX_URL_LENGTH = 2_048;

export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_MIME_TYPE_LENGTH = 255;
export const MAX_FILE_SIZE_BYTES = 200 * 1024 * 1024;
