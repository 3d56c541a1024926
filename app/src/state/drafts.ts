import { create, type StoreApi } from 'zustand';
import { parseJson } from '../kv/json';
import { createLock } from '../kv/turns';
import type { Parts } from './parts';
import type { SheetDraft } from './sheetDraft';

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
}

export const draftPrefix = (account: string): string => `draft:${account}:`;

export async function openDrafts(
  { account, storage }: Pick<Parts, 'account' | 'storage'>,
  shown: StoreApi<DraftsShown>,
): Promise<DraftKeeper> {
  const prefix = draftPrefix(account);
  const read = async (key: string): Promise<[id: string, draft: unknown]> => [
    key.slice(prefix.length),
    parseJson(await storage.read(key).catch(() => null)),
  ];
  const stored = await Promise.all((await storage.keys(prefix).catch(() => [])).map(read));
  shown.setState({ drafts: Object.fromEntries(stored) as Drafts, unkept: false });

  const show = (id: string, draft: unknown): void =>
    shown.setState((state) => ({ drafts: { ...state.drafts, [id]: draft } }));
  const inTurn = createLock();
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
    set(id, draft) {
      show(id, draft);
      owed.set(id, draft);
      void inTurn(prefix, write);
    },
    reread: (key) =>
      inTurn(prefix, async () => {
        const [id, draft] = await read(key);
        if (!owed.has(id)) show(id, draft);
      }),
  };
}
