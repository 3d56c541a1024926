/**
 * A value as JSON, on its way to or from a worker. Copying a whole school's objects at once would
 * hold the server's thread; packed, each piece takes its own turn.
 */
export type Packed<T> = Buffer & { holds?: T };

export const pack = <T>(value: T): Packed<T> => Buffer.from(JSON.stringify(value));
export const unpack = <T>(packed: Packed<T>): T => JSON.parse(packed.toString()) as T;
