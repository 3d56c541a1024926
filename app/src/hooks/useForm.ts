import { usePreventRemove } from '@react-navigation/native';
import { check } from '@sunday-school/core';
import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { Failure } from '../api/failure';
import { translate as t, wordProblem } from '../i18n';
import { confirm } from '../state/prompts';
import { explain } from './useAction';
import { useGo } from './useGo';

export interface Bound<T> {
  value: T;
  onChange(value: T): void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  /** The props of one field. A dotted path reaches into a list. */
  field<Name extends keyof Values & string>(name: Name): Bound<Values[Name]>;
  at<T>(path: string): Bound<T>;
  submit(): void;
  reset(): void;
  busy: boolean;
  dirty: boolean;
  /** A failure that belongs to no field. */
  error?: string;
  /** Whether a submit is under way or has worked, after which leaving loses nothing. */
  isHandedOver(): boolean;
}

interface Options<Values, Schema extends z.ZodType> {
  /** The contract's schema, which the server checks again. */
  schema: Schema;
  initial: Values;
  /** Turns what is typed into what the schema reads, where the two differ. */
  prepare?(values: Values): unknown;
  /** The field beside which a refusal with this code belongs. */
  fieldOf?: Record<string, keyof Values & string>;
  onSubmit(checked: z.output<Schema>): Promise<unknown>;
}

type Errors = Record<string, string>;

export function useForm<Values extends object, Schema extends z.ZodType>({
  schema,
  initial,
  prepare = (values) => values,
  fieldOf,
  onSubmit,
}: Options<Values, Schema>): Form<Values> {
  const [refusal, setRefusal] = useState<{ fields?: Errors; message?: string }>({});
  const handedOver = useRef(false);
  const formik = useFormik<Values>({
    initialValues: initial,
    validate: (values) =>
      Object.fromEntries(
        Object.entries(check(schema, prepare(values)).problems ?? {}).map(([path, found]) => [
          path,
          wordProblem(found),
        ]),
      ),
    async onSubmit(values) {
      handedOver.current = true;
      setRefusal({});
      try {
        await onSubmit(schema.parse(prepare(values)));
      } catch (error) {
        handedOver.current = false;
        const answer = error instanceof Failure ? error.answer : undefined;
        const field = answer && fieldOf?.[answer.code];
        const fields = field ? { [field]: answer.message } : answer?.fields;
        const shownBeside =
          fields && Object.keys(fields).every((path) => getIn(values, path) !== undefined);
        setRefusal(shownBeside ? { fields } : { message: explain(error) });
      }
    },
  });
  const errors: Errors = {
    ...refusal.fields,
    ...(formik.submitCount > 0 && (formik.errors as Errors)),
  };

  const at = <T>(path: string): Bound<T> => ({
    value: getIn(formik.values, path) as T,
    error: errors[path],
    onChange(value) {
      handedOver.current = false;
      setRefusal({});
      void formik.setFieldValue(path, value, formik.submitCount > 0);
    },
  });

  return {
    values: formik.values,
    field: at,
    at,
    submit: () => void (formik.isSubmitting || formik.submitForm()),
    reset: () => formik.resetForm(),
    busy: formik.isSubmitting,
    dirty: formik.dirty,
    error:
      refusal.message ?? (Object.keys(errors).length > 0 ? t('common.checkFields') : undefined),
    isHandedOver: () => handedOver.current,
  };
}

/** Asks before the screen is left with typing that was not saved. */
export function useLeaveGuard(form: Pick<Form<unknown>, 'dirty' | 'isHandedOver'>): void {
  const go = useGo();
  usePreventRemove(form.dirty, ({ data: { action } }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardText'),
      action: t('common.discard'),
      danger: true,
    };
    if (form.isHandedOver()) go.dispatch(action);
    else void confirm(question).then((yes) => yes && go.dispatch(action));
  });
}
