import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Notice, Skeleton } from '../components/UI';
import { COLUMN, GUTTER } from '../constants/shape';
import { useText } from '../hooks/useText';
import { fetchStages, useStagesPart } from './stagesPart';
import type { Stages } from './WithStages';

/** Once the browser has stored the app, the part costs no bytes, and loads while the session opens. */
export function prepareStages(): void {
  if (navigator.serviceWorker?.controller) fetchStages();
}

/** Until the signed-in screens are there, shows a skeleton, or the cause with a way on. */
export function WithStages({ children }: { children(stages: Stages): ReactNode }): ReactNode {
  const t = useText();
  const { stages, trouble } = useStagesPart();
  useEffect(fetchStages, []);
  if (stages) return children(stages);
  return (
    <View role="main" style={styles.standIn}>
      {!trouble && <Skeleton />}
      {trouble === 'unreachable' && (
        <EmptyState
          icon="cloud-offline"
          mood="warning"
          title={t('common.connectionNeeded')}
          text={t('common.connectionHint')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: fetchStages }}
        />
      )}
      {trouble === 'gone' && (
        <Notice icon="refresh" text={t('common.newRelease')} onPress={() => location.reload()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  standIn: { ...COLUMN, flex: 1, justifyContent: 'center', padding: GUTTER },
});
