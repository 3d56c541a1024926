import type { SheetFigure } from '@sunday-school/core';
import { create } from 'zustand';
import { readAllJson, readJson, storage, writeJson } from '../kv';
import type { ServerCache } from './cache';

/** Taps and typing on a sheet that are not saved yet. The numbers are as typed. */
export interface SheetDraft {
  marks: Record<string, boolean>;
  typed: Partial<Record<SheetFigure, string>>;
  /** The revision that was on screen at the latest edit. */
  baseRevision: number;
}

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

/** `unkept` is true while the latest edit could not be written to storage. */
export const useDrafts = create<{ drafts: Drafts; unkept: boolean }>(() => ({
  drafts: {},
  unkept: false,
}));

export interface DraftKeeper {
  /** Shows at once, and then goes to storage. Undefined removes the draft. */
  set<Id extends keyof Drafts>(id: Id, draft: Drafts[Id] | undefined): void;
  /** Takes up what another tab wrote under this storage key. */
  reread(key: string): Promise<void>;
}

export const draftPrefix = (account: string): string => `draft:${account}:`;

export async function openDrafts(account: string, cache: ServerCache): Promise<DraftKeeper> {
  const prefix = draftPrefix(account);
  const stored = await readAllJson(prefix).catch(() => []);
  const drafts = Object.fromEntries(
    stored.map(({ key, value }) => [key.slice(prefix.length), value]),
  );
  useDrafts.setState({ drafts: drafts as Drafts, unkept: false });

  const show = (id: string, draft: unknown): void =>
    useDrafts.setState((state) => ({ drafts: { ...state.drafts, [id]: draft } }));
  let writes = Promise.resolve();

  return {
    set(id, draft) {
      show(id, draft);
      const write = (): Promise<void> =>
        draft ? writeJson(prefix + id, draft) : storage.remove(prefix + id);
      writes = writes
        .then(() => cache.makingRoom(write))
        .then(
          () => false,
          () => true,
        )
        .then(
          (unkept) =>
            void (unkept !== useDrafts.getState().unkept && useDrafts.setState({ unkept })),
        );
    },
    async reread(key) {
      if (key.startsWith(prefix)) show(key.slice(prefix.length), await readJson(key));
    },
  };
}
