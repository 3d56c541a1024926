/** Error codes, each with its HTTP status and its message in each language. */
export type RefusalTable = Record<string, readonly [status: number, en: string, pt: string]>;
