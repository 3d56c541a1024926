import type { Call } from '../api/client';
import type { Storage } from '../kv';
import type { Lock } from '../kv/lock';
import type { After } from './retrying';

/** All that the phone's copy of the school touches outside itself, so that a test can be the phone. */
export interface Parts {
  /** The name under which the user's queue, drafts and cache are stored. */
  account: string;
  storage: Storage;
  /** Shared by all who share the storage. */
  lock: Lock;
  /** Calls the account's server, with its token, whoever signs in later. */
  call: Call;
  /** How the server words its refusal of a class, in the user's language. */
  forbiddenText(): string;
  newId(): string;
  now(): number;
  /** The server's clock, as of its latest answer, where that is not `now`. */
  serverNow?(): number;
  after: After;
  inForeground(): boolean;
  /** Tells when a request has a better chance than before. Returns how to stop. */
  onBetterChance(listener: () => void): () => void;
  /** Tells when the app goes to the background. Returns how to stop. */
  onLeaving(listener: () => void): () => void;
}
