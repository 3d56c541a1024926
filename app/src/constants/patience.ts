/** How long the server may stay silent before a request, or its sign-in page, is given up. */
export const SILENCE_MS = 15_000;
