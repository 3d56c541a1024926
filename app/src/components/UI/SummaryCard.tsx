import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/shape';
import { Card } from './Card';
import { Columns, Inline, Stack } from './Layout';
import { Txt, type Tone } from './Txt';

export interface Count {
  label: string;
  value: string | number;
  tone?: Tone;
}

interface Props {
  figure: string;
  tone?: Tone;
  /** Under the figure. Without one, the counts stand beside the figure. */
  caption?: string;
  counts: Count[];
  children?: ReactNode;
}

/** A screen's one large figure, with up to three counts. */
export function SummaryCard({
  figure,
  tone = 'primary',
  caption,
  counts,
  children,
}: Props): ReactElement {
  const large = (
    <Txt
      kind="figure"
      tone={tone}
      centred
      maxFontSizeMultiplier={1.3}
      style={figure.length > 9 && styles.long}
    >
      {figure}
    </Txt>
  );
  return (
    <Card style={styles.card}>
      <Columns>
        {!!caption && (
          <Stack gap={0}>
            {large}
            <Txt kind="small" centred>
              {caption}
            </Txt>
          </Stack>
        )}
        <Inline wrap style={styles.counts}>
          {!caption && <Stack style={styles.beside}>{large}</Stack>}
          {counts.map((count) => (
            <Stack key={count.label} gap={0} accessible>
              <Txt kind="heading" tone={count.tone} centred>
                {count.value}
              </Txt>
              <Txt kind="small" centred>
                {count.label}
              </Txt>
            </Stack>
          ))}
        </Inline>
      </Columns>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.summary, paddingVertical: 12, gap: 10 },
  counts: { flexGrow: 1, alignContent: 'center', justifyContent: 'space-around' },
  // As wide as "100%", so that the counts stay put while the figure changes.
  beside: { minWidth: 112 },
  long: { fontSize: 30 },
});
