import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url: how secrets are stored, and also PKCE's S256. */
export function digest(text: string): string {
  return hash('sha256', text, 'base64url');
}
