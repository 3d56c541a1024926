import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { saveBackup } from '../db/backups';
import { causeOf } from '../db/faults';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';
import { existingDatabaseFile, requireEmbedded } from './embedded';

/** Copies the embedded database, which may be in use. */
export async function backup(settings: Settings, target: string, force: boolean): Promise<string> {
  requireEmbedded(settings);
  const source = existingDatabaseFile(settings);
  const file = resolve(target);
  if (file.startsWith(source))
    throw new OperatorError('A backup cannot take the place of the database itself.');
  if (existsSync(file) && !force)
    throw new OperatorError(`${file} exists. Add --force to overwrite it.`);
  try {
    await saveBackup(settings, file);
  } catch (error) {
    throw new OperatorError(`The backup was not written: ${causeOf(error)}`);
  }
  return `Saved ${file}`;
}
