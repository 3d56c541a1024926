import { isSameValue } from '@sunday-school/core';
import { useRef } from 'react';
import type { z } from 'zod';
import { storedIn } from '../api/failure';
import { translate as t } from '../i18n';
import { confirm } from '../state/prompts';
import { CalledOff } from './useAction';
import { useForm, type Form, type FormOptions, type Submission } from './useForm';

type Fields = Record<string, unknown>;

/** Joins two people's changes to one field. Undefined where they clash. */
type Merges<Values> = {
  [Name in keyof Values]?: (
    before: Values[Name],
    mine: Values[Name],
    theirs: Values[Name],
  ) => Values[Name] | undefined;
};

interface Options<Stored, Values, Schema extends z.ZodType, Answer> extends Omit<
  FormOptions<Values, Schema>,
  'initial' | 'onSubmit'
> {
  /** What is edited. Without it, the form creates. */
  record?: Stored;
  /** What the fields show of a record, or of none. Fields, schema and record share their names. */
  valuesOf(record?: Stored): Values;
  create?(body: z.output<Schema> & { id: string }): Promise<Answer>;
  update?(id: string, body: Partial<z.output<Schema>> & { was: Fields }): Promise<Answer>;
  merge?: Merges<Values>;
  onSaved(saved: Answer | Stored): unknown;
}

const pick = (fields: object, names: string[]): Fields =>
  Object.fromEntries(names.map((name) => [name, (fields as Fields)[name] ?? null]));

function compare<Values>(
  { word }: Submission<Values>,
  names: string[],
  stored: Fields,
  mine: Fields,
): string {
  const lines = names.map((name) => {
    const [{ label, text }, own] = [word(name, stored[name]), word(name, mine[name])];
    return t('common.bothValues', { label, stored: text, mine: own.text }).trim();
  });
  return lines.join('\n\n');
}

/** Shows both sides, and gives whose stay. */
async function askWhose(message: string): Promise<'mine' | 'stored'> {
  let takesStored = false;
  const keepsMine = await confirm({
    title: t('common.clashTitle'),
    message,
    action: t('common.saveMine'),
    alternative: { label: t('common.keepStored'), onPress: () => (takesStored = true) },
  });
  if (!keepsMine && !takesStored) throw new CalledOff();
  return keepsMine ? 'mine' : 'stored';
}

/**
 * A form that creates or edits a record, so that what it says it saved is what is stored. An edit sends
 * only what the user changed. Where the server holds something else, the user is shown both.
 */
export function useRecordForm<
  Stored extends { id?: string },
  Values extends Fields,
  Schema extends z.ZodType<Fields>,
  Answer,
>({
  record,
  valuesOf,
  create,
  update,
  merge,
  onSaved,
  ...options
}: Options<Stored, Values, Schema, Answer>): Form<Values> {
  const { schema, prepare = (values: Values) => values } = options;
  /** The record as the user last saw it. */
  const seen = useRef(record);
  /** The edits that were sent since. Any may be stored, if only its answer was lost. */
  const tried = useRef<{ typed: Fields; sent: Fields }[]>([]);

  /** Goes on from `stored`, with `mine` laid over it once the clashes are decided. */
  async function rebase(
    form: Submission<Values>,
    stored: Stored,
    mine: Fields,
    clashes: string[],
  ): Promise<Answer | Stored> {
    const theirs = valuesOf(stored);
    const whose = clashes.length > 0 && (await askWhose(compare(form, clashes, theirs, mine)));
    const values = { ...theirs, ...mine, ...(whose === 'stored' && pick(theirs, clashes)) };
    [seen.current, tried.current] = [stored, []];
    form.setValues(values);
    return edit(form, stored, values);
  }

  async function edit(
    form: Submission<Values>,
    base: Stored,
    values: Values,
  ): Promise<Answer | Stored> {
    const [before, body] = [valuesOf(base), schema.parse(prepare(values))];
    const changed = Object.keys(values).filter(
      (name) =>
        name in body &&
        (!isSameValue(values[name], before[name]) ||
          tried.current.some(({ sent }) => name in sent)),
    );
    if (changed.length === 0 || !update) return base;
    const [mine, sent, was] = [pick(values, changed), pick(body, changed), pick(base, changed)];
    tried.current.push({ typed: mine, sent });
    try {
      return await update(base.id ?? '', { ...(sent as Partial<z.output<Schema>>), was });
    } catch (error) {
      const stored = storedIn<Stored & Fields>(error, 'changed_meanwhile');
      if (!stored || isSameValue(pick(stored, changed), was)) throw error;
      const theirs = valuesOf(stored);
      const isOwn = (name: string): boolean =>
        tried.current.some(
          (one) =>
            name in one.sent &&
            (isSameValue(one.sent[name], stored[name]) ||
              isSameValue(one.typed[name], theirs[name])),
        );
      const clashes: string[] = [];
      for (const name of changed as (keyof Values & string)[]) {
        if (isSameValue(theirs[name], before[name]) || isOwn(name)) continue;
        const merged = merge?.[name]?.(before[name], values[name], theirs[name]);
        if (merged === undefined) clashes.push(name);
        else mine[name] = merged;
      }
      return rebase(form, stored, mine, clashes);
    }
  }

  async function add(form: Submission<Values>, body: z.output<Schema>): Promise<Answer | Stored> {
    if (!create) throw new Error('This form has no record to edit');
    try {
      return await create({ ...body, id: form.id });
    } catch (error) {
      const stored = storedIn<Stored>(error, 'stored_differently');
      if (!stored) throw error;
      const { values } = form;
      const theirs = valuesOf(stored);
      const names = Object.keys(values).filter((name) => !isSameValue(values[name], theirs[name]));
      if (update) return rebase(form, stored, values, names);
      const message = compare(form, names, theirs, values);
      await confirm({ title: t('refusal.stored_differently'), message });
      // Now that the user knows, saving again is a new act.
      form.renewId();
      throw error;
    }
  }

  return useForm({
    ...options,
    // A draft would be laid over a record that has changed since, and undo that unseen.
    draft: record ? undefined : options.draft,
    initial: valuesOf(record),
    async onSubmit(body, form) {
      const base = seen.current;
      await onSaved(await (base ? edit(form, base, form.values) : add(form, body)));
    },
  });
}
