import { clashingFields } from '@sunday-school/core';
import { Conflict } from './refusal';

/** Gives an edit's changes, unless it would undo one that its author had not seen. */
export function requireNoClash<Edit extends { was?: Record<string, unknown> }>(
  stored: object,
  { was = {}, ...changes }: Edit,
): Omit<Edit, 'was'> {
  if (clashingFields({ ...stored }, was, changes).length > 0)
    throw new Conflict('changed_meanwhile', stored);
  return changes;
}
