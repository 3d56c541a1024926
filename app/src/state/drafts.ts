import { create, type StoreApi } from 'zustand';
import { parseJson } from '../kv/json';
import { createLock } from '../kv/lock';
import type { Parts } from './parts';
import { carriedOver, type SheetDraft } from './sheetDraft';

export type { SheetDraft };

/** A student's answers to a test that is not submitted yet, by question id. */
export type TestDraft = Record<string, { choice?: number; text?: string }>;

/** What is typed in a form, with the id that its save carries. */
export interface FormDraft<Values = unknown> {
  id: string;
  values: Values;
}

export type SheetDraftId = `sheet:${string}:${string}`;
export type TestDraftId = `test:${string}`;
type Drafts = Partial<
  Record<SheetDraftId, SheetDraft> &
    Record<TestDraftId, TestDraft> &
    Record<`form:${string}`, FormDraft>
>;

export const sheetDraftId = (classId: string, date: string): SheetDraftId =>
  `sheet:${classId}:${date}`;

export interface DraftsShown {
  drafts: Drafts;
  /** True while the latest edit could not be written to storage. */
  unkept: boolean;
}

export const useDrafts = create<DraftsShown>(() => ({ drafts: {}, unkept: false }));

export interface DraftKeeper {
  /** Shows at once, and then goes to storage. Undefined removes the draft. */
  set<Id extends keyof Drafts>(id: Id, draft: Drafts[Id] | undefined): void;
  /** Takes up what another tab wrote under this storage key. */
  reread(key: string): Promise<void>;
  /** The cache has been replaced, maybe by one of another epoch. */
  recheck(): void;
}

export const draftPrefix = (account: string): string => `draft:${account}:`;

const isSheetDraft = (id: string, draft: unknown): draft is SheetDraft =>
  !!draft && id.startsWith('sheet:');

export async function openDrafts(
  { account, storage }: Pick<Parts, 'account' | 'storage'>,
  shown: StoreApi<DraftsShown>,
  epochNow: () => string | undefined,
): Promise<DraftKeeper> {
  const prefix = draftPrefix(account);
  const read = async (key: string): Promise<[id: string, draft: unknown]> => [
    key.slice(prefix.length),
    parseJson(await storage.read(key).catch(() => null)),
  ];
  const stored = await Promise.all((await storage.keys(prefix).catch(() => [])).map(read));

  /** A restore hands out the same revisions again, so those of another epoch count as none seen. */
  function current(id: string, draft: unknown): unknown {
    const epoch = epochNow();
    if (!isSheetDraft(id, draft) || epoch === undefined || (draft.epoch ?? '') === epoch)
      return draft;
    return { ...carriedOver(draft), epoch };
  }
  const allCurrent = (all: [string, unknown][]): Drafts =>
    Object.fromEntries(all.map(([id, draft]) => [id, current(id, draft)])) as Drafts;
  shown.setState({ drafts: allCurrent(stored), unkept: false });

  const show = (id: string, draft: unknown): void =>
    shown.setState((state) => ({ drafts: { ...state.drafts, [id]: current(id, draft) } }));
  const serially = createLock();
  /** The drafts whose latest edit is not in storage yet. */
  const owed = new Map<string, unknown>();

  async function write(): Promise<void> {
    let unkept = false;
    for (const [id, draft] of [...owed]) {
      const key = prefix + id;
      await (draft ? storage.write(key, JSON.stringify(draft)) : storage.remove(key)).then(
        () => owed.get(id) === draft && owed.delete(id),
        () => (unkept = true),
      );
    }
    if (unkept !== shown.getState().unkept) shown.setState({ unkept });
  }

  return {
    recheck: () => shown.setState(({ drafts }) => ({ drafts: allCurrent(Object.entries(drafts)) })),
    set(id, given) {
      const epoch = epochNow();
      const draft = epoch && isSheetDraft(id, given) ? { ...given, epoch } : given;
      show(id, draft);
      owed.set(id, draft);
      void serially(prefix, write);
    },
    reread: (key) =>
      serially(prefix, async () => {
        const [id, draft] = await read(key);
        if (!owed.has(id)) show(id, draft);
      }),
  };
}
