import type { ReactElement, ReactNode } from 'react';
import { Failure, failedWith } from '../../api/failure';
import { explain } from '../../hooks/useAction';
import { useReportFailure } from '../../hooks/useFailedReads';
import type { Reading } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { Screen } from './Screen';
import { EmptyState, Skeleton } from '../UI';

export function Forbidden(): ReactElement {
  const t = useText();
  return (
    <EmptyState
      icon="lock-closed"
      mood="error"
      title={t('refusal.forbidden')}
      text={t('common.askSecretary')}
    />
  );
}

/** What stands in for an answer that is not there: a skeleton, or the cause with a way on. */
export function Unanswered({
  reading: { error, refetch },
}: {
  reading: Reading<unknown>;
}): ReactElement {
  const t = useText();
  useReportFailure(error);
  if (!error) return <Skeleton />;
  if (failedWith(error, 'forbidden')) return <Forbidden />;
  const offline = error instanceof Failure && error.kind === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline' : 'alert-circle'}
      mood={offline ? 'warning' : 'error'}
      title={explain(error)}
      text={offline ? t('common.connectionHint') : undefined}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void refetch() }}
    />
  );
}

interface Props<T> {
  reading: Reading<T>;
  children(data: T): ReactNode;
}

export function Loaded<T>({ reading, children }: Props<T>): ReactNode {
  return reading.data === undefined ? <Unanswered reading={reading} /> : children(reading.data);
}

/** For a screen that cannot be drawn at all without its answer. `children` gives the whole screen. */
export function LoadedScreen<T>({
  title,
  reading,
  children,
}: Props<T> & { title: string }): ReactNode {
  if (reading.data !== undefined) return children(reading.data);
  return (
    <Screen title={title}>
      <Unanswered reading={reading} />
    </Screen>
  );
}
