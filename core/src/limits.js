export const RESTAURANT_NAME_LENGTH = { min: 2, max: 60 };
export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const MAX_NOTE_LENGTH = 500;
export const MAX_RESTAURANTS = 500;
export const MAX_PAGE_SIZE = 200;
export const MAX_DAY_START_HOUR = 12;
export const LINK_CODE_LENGTH = 10;
export const SIGN_IN_CODE_MINUTES = 10;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const STALE_AFTER_MS = 5 * MINUTE_MS;
export const POLL_INTERVAL_MS = 10_000;
