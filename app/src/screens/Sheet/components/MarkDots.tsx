import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Txt } from '../../../components/UI';

/** Marks from oldest to newest: filled where present, hollow where absent. One text, since a sheet has many. */
export function MarkDots({ marks }: { marks: readonly boolean[] }): ReactElement {
  return (
    <Txt kind="small" aria-hidden maxFontSizeMultiplier={1.3} style={styles.dots}>
      {marks.map((present) => (present ? '●' : '○')).join('')}
    </Txt>
  );
}

const styles = StyleSheet.create({ dots: { letterSpacing: 2 } });
