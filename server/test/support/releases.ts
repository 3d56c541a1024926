import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const FIXTURES = join(import.meta.dirname, '../fixtures');

export const RELEASES = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

export const readFixture = (release, name) => readFileSync(join(FIXTURES, release, name));
