import type { ImportChoices, ImportResult } from '@sunday-school/core';
import { useEffect, useState } from 'react';
import { call } from '../../api/client';
import { explain } from '../../hooks/useAction';
import { useSettled } from '../../hooks/useSettled';

/** A file in base64, and its preview before any choice. */
export interface Upload {
  file: string;
  result: ImportResult;
}

/** What each step shows and changes. */
export interface Review {
  /** The latest preview, which may be behind the choices. */
  result: ImportResult;
  choices: ImportChoices;
  choose(change: ImportChoices): void;
}

interface Progress {
  /** The preview is that of these very choices. */
  isCurrent: boolean;
  /** Why it could not be brought up to date. */
  failure?: string;
  refresh(): void;
}

/** A run of taps sends the file once. */
const PAUSE_MS = 300;

/** Choices show at once, and the preview follows them. */
export function useReview({ file, result: first }: Upload): Review & Progress {
  const [choices, setChoices] = useState<ImportChoices>({});
  const [shown, setShown] = useState({ choices, result: first });
  const [failed, setFailed] = useState<{ choices: ImportChoices; cause: string }>();
  const asked = useSettled(choices, PAUSE_MS);
  const isAnswered = shown.choices === asked;

  useEffect(() => {
    if (isAnswered) return undefined;
    const request = new AbortController();
    const { signal } = request;
    call('reviewImport', { body: { file, choices: asked } }, { signal }).then(
      (result) => !signal.aborted && setShown({ choices: asked, result }),
      (error: unknown) => !signal.aborted && setFailed({ choices: asked, cause: explain(error) }),
    );
    return () => request.abort();
  }, [file, asked, isAnswered]);

  const choose = (change: ImportChoices): void =>
    setChoices((before) => ({ ...before, ...change }));
  return {
    result: shown.result,
    choices,
    choose,
    isCurrent: shown.choices === choices,
    failure: failed?.choices === choices ? failed.cause : undefined,
    refresh: () => choose({}),
  };
}
