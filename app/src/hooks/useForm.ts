import { check, isSameValue } from '@sunday-school/core';
import { randomUUID } from 'expo-crypto';
import { getIn, setIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { Failure } from '../api/failure';
import { translate as t, wordProblem } from '../i18n';
import type { Bound } from '../types/forms';
import { CalledOff, explain } from './useAction';
import { useFormDraft } from './useFormDraft';
import type { UnsavedWork } from './useLeaveGuard';

export type { Bound };

export interface Form<Values> extends UnsavedWork {
  values: Values;
  /** The props of one field. A dotted path reaches into a list. */
  field<Name extends keyof Values & string>(name: Name): Bound<Values[Name]>;
  at<T>(path: string): Bound<T>;
  submit(): void;
  busy: boolean;
  /** Why the latest save did not happen. */
  error?: string;
  /** It opened with typing from before the app was closed. */
  isRestored: boolean;
}

/** What a save may need of its form. */
export interface Submission<Values> {
  /** One for the life of the form, so that the server knows a repeat. */
  id: string;
  renewId(): void;
  values: Values;
  setValues(values: Values): void;
  /** A field's label and a value of it, as the field words them. */
  word(path: string, value: unknown): { label: string; text: string };
}

export interface FormOptions<Values, Schema extends z.ZodType> {
  /** The contract's schema, which the server checks again. */
  schema: Schema;
  initial: Values;
  /** Turns what is typed into what the schema reads, where the two differ. */
  prepare?(values: Values): unknown;
  /** The field beside which a refusal with this code belongs. */
  fieldOf?: Record<string, keyof Values & string>;
  /** Keeps what is typed under this name until it is saved or discarded, also if the app is closed. */
  draft?: string;
  onSubmit(checked: z.output<Schema>, submission: Submission<Values>): Promise<unknown>;
}

type Errors = Record<string, string>;
type Wording = { label: string; show(value: never): string };

export function useForm<Values extends object, Schema extends z.ZodType>({
  schema,
  initial: given,
  prepare = (values) => values,
  fieldOf,
  draft,
  onSubmit,
}: FormOptions<Values, Schema>): Form<Values> {
  const [initial] = useState(given);
  const { found, keep } = useFormDraft<Values>(draft);
  const [id, setId] = useState(() => found?.id ?? randomUUID());
  const [wordings] = useState(() => new Map<string, Wording>());
  const [refusal, setRefusal] = useState<{ fields?: Errors; message?: string }>({});
  const [unconfirmed, setUnconfirmed] = useState(false);
  const handedOver = useRef(false);
  const running = useRef(false);

  function fail(error: unknown, values: Values): void {
    handedOver.current = false;
    if (error instanceof CalledOff) return;
    if (error instanceof Failure && error.kind !== 'refused') setUnconfirmed(true);
    const answer = error instanceof Failure ? error.answer : undefined;
    const field = answer && fieldOf?.[answer.code];
    const fields = field ? { [field]: answer.message } : answer?.fields;
    const shownBeside =
      fields && Object.keys(fields).every((path) => getIn(values, path) !== undefined);
    setRefusal(shownBeside ? { fields } : { message: explain(error) });
  }

  const formik = useFormik<Values>({
    initialValues: found ? { ...initial, ...found.values } : initial,
    validate: (values) =>
      Object.fromEntries(
        Object.entries(check(schema, prepare(values)).problems ?? {}).map(([path, problem]) => [
          path,
          wordProblem(problem),
        ]),
      ),
    async onSubmit(values, { setValues }) {
      handedOver.current = true;
      setRefusal({});
      try {
        await onSubmit(schema.parse(prepare(values)), {
          id,
          renewId: () => setId(randomUUID()),
          values,
          setValues: (next) => void setValues(next),
          word(path, value) {
            const { label = '', show = String } = wordings.get(path) ?? {};
            return { label, text: show(value as never) || '—' };
          },
        });
        keep(undefined);
        setUnconfirmed(false);
      } catch (error) {
        fail(error, values);
      }
    },
  });
  const errors: Errors = {
    ...refusal.fields,
    ...(formik.submitCount > 0 && (formik.errors as Errors)),
  };
  const latest = useRef(formik.values);
  latest.current = formik.values;

  const at = <T>(path: string): Bound<T> => ({
    value: getIn(formik.values, path) as T,
    error: errors[path],
    describe: (label, show) => wordings.set(path, { label, show }),
    onChange(value) {
      handedOver.current = false;
      setRefusal({});
      const values = (latest.current = setIn(latest.current, path, value) as Values);
      keep(isSameValue(values, initial) ? undefined : { id, values });
      void formik.setFieldValue(path, value, formik.submitCount > 0);
    },
  });

  // The field may be out of view, so the message beside the button says what is wrong with it.
  const [path = '', problem] = Object.entries(errors)[0] ?? [];
  const label = wordings.get(path)?.label;
  return {
    values: formik.values,
    field: at,
    at,
    submit() {
      if (running.current) return;
      running.current = true;
      void formik.submitForm().finally(() => (running.current = false));
    },
    busy: formik.isSubmitting,
    error: refusal.message ?? (problem && `${label ?? t('common.checkFields')}: ${problem}`),
    isRestored: !!found,
    dirty: unconfirmed || !isSameValue(formik.values, initial),
    unconfirmed,
    isKept: !!draft,
    isHandedOver: () => handedOver.current,
    discard: () => keep(undefined),
  };
}
