/* What the app and the server agree on besides the routes. */

/** Rises when the app comes to need something that an earlier server lacks. 0.1.0 is level 1. */
export const API_LEVEL = 2;

export const APP_SCHEME = 'sundayschool';

/** Where the sign-in page returns to: under the app's scheme, or on the server's own origin. */
export const SIGNED_IN_PATH = 'signed-in';

/** The operator's link is this path, followed by its token. */
export const NEW_SCHOOL_PATH = 'create-school';

/** What can be wrong with a server's storage, the worst first. */
export const TROUBLES = ['damage', 'disk', 'backup', 'ledger'] as const;
export type Trouble = (typeof TROUBLES)[number];

/** A phone keeps what the server acknowledged for this long, to send it again after a restore. */
export const JOURNAL_DAYS = 30;

/** Enough for a row's dots and for correcting the last two months offline. */
export const SHEETS_IN_REGISTER = 8;

/** How long the secretary has to say that a deleted account was linked to the wrong person. */
export const ERASURE_DAYS = 7;
