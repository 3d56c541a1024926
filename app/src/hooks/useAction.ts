import type { RouteName } from '@sunday-school/core';
import { useQueryClient, type Query } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { call, type Input, type Output } from '../api/client';
import { Failure } from '../api/failure';
import { reportError } from '../device/crashReports';
import { translate } from '../i18n';
import { StorageFull } from '../state/cache';
import { fetchAgain } from '../state/liveUpdates';
import { confirm, type Confirmation } from '../state/prompts';
import { directoryQuery } from '../state/registers';

/** Thrown by work that the user called off. The screen stays as it is, and shows no error. */
export class CalledOff extends Error {}

/** Why something did not work, in the user's words. */
export function explain(error: unknown): string {
  if (error instanceof StorageFull) return translate('sync.storageFull');
  if (!(error instanceof Failure)) return translate('common.unexpected');
  return error.answer?.message ?? translate('common.connectionNeeded');
}

export type Send = <Name extends RouteName>(
  name: Name,
  input?: Input<Name>,
) => Promise<Output<Name>>;

/** The directory is long and never on screen, so it waits for the feed to say that people changed. */
const mayBeShown = ({ queryKey }: Query): boolean => queryKey[0] !== directoryQuery.queryKey[0];

/**
 * Calls a route that changes something. The screen in sight then fetches its data again, also after
 * a refusal. The others do when they are next shown.
 */
export function useSend(): Send {
  const client = useQueryClient();
  return useCallback(
    (name, input) => call(name, input).finally(() => void fetchAgain(client, mayBeShown)),
    [client],
  );
}

export interface Action {
  busy: boolean;
  /** Why the latest run failed, where `quiet` left showing it to the caller. */
  error?: string;
  /** Runs `work` unless a run is under way, after a yes to `question` if there is one. */
  run(work: () => Promise<unknown>, question?: Confirmation): void;
}

/** For a button that needs the server. A failure is shown in a dialog, so that it cannot be missed. */
export function useAction({ quiet = false } = {}): Action {
  const [{ busy, error }, setState] = useState<Pick<Action, 'busy' | 'error'>>({ busy: false });
  const running = useRef(false);

  async function run(work: () => Promise<unknown>, question?: Confirmation): Promise<void> {
    if (running.current || (question && !(await confirm(question)))) return;
    running.current = true;
    setState({ busy: true });
    try {
      await work();
      setState({ busy: false });
    } catch (failure) {
      if (failure instanceof CalledOff) return setState({ busy: false });
      if (!(failure instanceof Failure)) reportError(failure);
      setState({ busy: false, error: quiet ? explain(failure) : undefined });
      if (!quiet) void confirm({ title: translate('common.notDone'), message: explain(failure) });
    } finally {
      running.current = false;
    }
  }

  return {
    busy,
    error,
    run: (work, question) => void run(work, question),
  };
}
