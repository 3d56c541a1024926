import { toInstant, type Day, type Page, type SheetEvent } from '@sunday-school/core';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db } from '../../db/schema';
import { keyIn, memberName } from '../../db/sql';
import { DISPUTED, OVERRULED, readChanges, readDetail } from './events';

export function readHistory(
  db: Db,
  classKey: number,
  date: Day,
  page: PageRequest,
): Promise<Page<SheetEvent>> {
  const events = db
    .selectFrom('sheetEvents')
    .innerJoin('sheets', 'sheets.key', 'sheetEvents.sheetKey')
    .select(['sheetEvents.revision', 'kind', 'rank', 'receivedAt', 'changes', 'rollAt', 'detail'])
    .select(memberName('byKey').as('by'))
    .where('classKey', '=', classKey)
    .where('date', '=', date);
  const order = { by: { 'sheetEvents.revision': 'number' }, descending: true } as const;
  return readPage(events, page, order, async (rows) => {
    const parsed = rows.map((row) => ({
      ...row,
      // A whole version also lists what it left as it was.
      changes: readChanges(row).filter(([, value, was]) => value !== was),
    }));
    const subjects = new Set(parsed.flatMap(({ changes }) => changes.map(([subject]) => subject)));
    const people = await db
      .selectFrom('people')
      .select(['key', 'id', 'fullName'])
      .where(
        keyIn(
          'key',
          [...subjects].filter((subject) => typeof subject === 'number'),
        ),
      )
      .execute();
    const byKey = new Map<unknown, (typeof people)[number]>(people.map((one) => [one.key, one]));
    return parsed.map(({ rank, receivedAt, changes, rollAt, detail, ...event }) => ({
      ...event,
      place: readDetail({ detail }).place,
      backTo: readDetail({ detail }).backTo,
      ...(event.kind === 'save' && rollAt === null && { figuresOnly: true }),
      madeAt: toInstant(rank),
      receivedAt: toInstant(receivedAt),
      changes: changes.map(([subject, value, was, outcome]) => ({
        field: typeof subject === 'number' ? ('present' as const) : subject,
        personId: byKey.get(subject)?.id ?? null,
        fullName: byKey.get(subject)?.fullName ?? null,
        value,
        was,
        applied: !(outcome & OVERRULED),
        disputed: !!(outcome & DISPUTED),
      })),
    }));
  });
}
