import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { failedWith } from '../api/failure';

/* Each read that fails tells its screen, so that none leaves old figures or a gap without a word. */

interface Report {
  screen: string;
  error: Error;
  /** When the answer that is still on screen was fetched. */
  since?: number;
  /** Without it, this says that the error is on screen already. */
  retry?(): unknown;
}

const useReports = create<{ reports: Report[] }>(() => ({ reports: [] }));

export const useScreenKey = (): string | undefined => useContext(NavigationRouteContext)?.key;

export function useReportFailure(error: Error | null, retry?: () => unknown, since?: number): void {
  const screen = useScreenKey();
  useEffect(() => {
    if (!error || !screen || failedWith(error, 'forbidden')) return undefined;
    const report = { screen, error, since, retry };
    useReports.setState(({ reports }) => ({ reports: [...reports, report] }));
    return () =>
      useReports.setState(({ reports }) => ({ reports: reports.filter((one) => one !== report) }));
  }, [screen, error, since, retry]);
}

export interface FailedReads {
  /** How old the oldest answer on screen is. Undefined where answers are missing and not old. */
  since?: number;
  retry(): void;
}

export function useFailedReads(): FailedReads | undefined {
  const screen = useScreenKey();
  const own = useReports(
    useShallow(({ reports }) => reports.filter((one) => one.screen === screen)),
  );
  const times = own.flatMap(({ since }) => since ?? []);
  const isShown = own.some(({ retry }) => !retry);
  if (own.length === 0 || (times.length === 0 && isShown)) return undefined;
  return {
    since: times.length > 0 ? Math.min(...times) : undefined,
    retry: () => own.forEach(({ retry }) => retry?.()),
  };
}
