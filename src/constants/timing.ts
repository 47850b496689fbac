import { DAY, MINUTE, SECOND } from '../../domain/time/clock';

/** When a spinner gains a Retry button. */
export const SLOW_AFTER = 6 * SECOND;

/** How long an update may take before the data on screen shows its age. */
export const SHOW_AGE_AFTER = 2.5 * SECOND;

export const CALL_TIMEOUT = 20 * SECOND;

/** A long statement or export may take as long as its function is allowed to run. */
export const FILE_TIMEOUT = 60 * SECOND;

/** How long the `MediaStore` has to take a photo or PDF. */
export const UPLOAD_TIMEOUT = 2 * MINUTE;

/** How long sign-out waits for the server before it goes ahead on the phone alone. */
export const SIGN_OUT_WAIT = 3 * SECOND;

/** How soon a sign-out that has not reached the server is sent again. */
export const SIGN_OUT_AGAIN_AFTER = 10 * SECOND;

/** A read older than this is made again when its screen opens or the app comes forward. */
export const FRESH_FOR = MINUTE;

/** A read that has not been made again for this long leaves the offline cache. */
export const CACHED_FOR = 90 * DAY;

/** How long "Near me" waits for the phone to find itself. */
export const LOCATION_WAIT = 8 * SECOND;

export const LISTEN_AGAIN_AFTER = 30 * SECOND;

/** Reads for screens that may be opened offline wait this long, so that they don't slow Home. */
export const READ_AHEAD_AFTER = 5 * SECOND;
