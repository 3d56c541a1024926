import { SHEETS_IN_REGISTER, type Register, type Sheet } from '@sunday-school/core';
import type { QueryClient } from '@tanstack/react-query';
import type { ServerCache } from './cache';
import type { Entry } from './outbox/entries';
import type { Receipt } from './outbox/requests';
import type { ReadKey } from './reads';
import { heldRegister, keepRegister, sheetInput, takesRolls } from './registers';
import { knowsDate } from './roll';

/* What the server answers to a change. It may come late, so it never replaces a newer copy. */

/** Puts a sheet into its register, whose other sheets and version stay as they are. */
function withSheet(
  register: Register,
  { date, revision, deleted, session, students }: Sheet,
): Register {
  const came = new Set(students.filter(({ present }) => present).map(({ personId }) => personId));
  const { visitors = 0, bibles = 0, offeringCents = 0 } = session ?? {};
  const present = register.students.flatMap(({ personId }, index) =>
    came.has(personId) ? [index] : [],
  );
  const others = register.sheets.filter((sheet) => sheet.date !== date);
  const sheets = [...others, { date, revision, deleted, visitors, bibles, offeringCents, present }];
  sheets.sort((a, b) => (a.date < b.date ? 1 : -1));
  const dropped = sheets.splice(SHEETS_IN_REGISTER);
  const completeFrom = dropped.length > 0 ? (sheets.at(-1)?.date ?? null) : register.completeFrom;
  return { ...register, sheets, completeFrom };
}

export function keepSheet(client: QueryClient, sheet: Sheet): void {
  const isNewest = (held?: Pick<Sheet, 'revision'>): boolean =>
    sheet.revision >= (held?.revision ?? 0);
  const queryKey: ReadKey = ['getSheet', sheetInput(sheet.classId, sheet.date)];
  if (isNewest(client.getQueryData(queryKey))) client.setQueryData(queryKey, sheet);
  // The feed may have told of a later change already, and will not tell of it again.
  void client.invalidateQueries({ queryKey });
  const register = heldRegister(client, sheet.classId);
  if (!register || !knowsDate(register, sheet.date)) return;
  if (isNewest(register.sheets.find(({ date }) => date === sheet.date)))
    keepRegister(client, withSheet(register, sheet));
}

/** Holds what the server answered to a queued entry, so that nothing blinks when the entry goes. */
export async function keepReceipt(
  { client, flushed }: ServerCache,
  entry: Entry,
  receipt: Receipt,
): Promise<void> {
  if (!takesRolls(client)) return;
  if ('session' in receipt) {
    keepSheet(client, receipt);
  } else if ('sheets' in receipt) {
    if (receipt.version >= (heldRegister(client, receipt.classId)?.version ?? 0))
      keepRegister(client, receipt);
  } else {
    await client.invalidateQueries({
      queryKey: ['listObservations', { params: { id: entry.classId } }],
    });
  }
  await flushed();
}
