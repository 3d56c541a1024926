import { Children, type ReactElement, type ReactNode } from 'react';
import { RADIUS } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import { Badge } from './Avatar';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { View } from './Primitives';
import { Tap } from './Tap';
import { Txt, type Mood } from './Txt';

export interface LineProps {
  title: string;
  detail?: string;
  /** What stands before the text: an icon's name, or any element. */
  lead?: IconName | ReactElement;
  mood?: Mood;
  /** What stands after it. */
  trail?: ReactNode;
}

/** A title with its detail, between a lead and a trail. */
export function Line({ title, detail, lead, mood, trail }: LineProps): ReactElement {
  return (
    <Inline gap={12}>
      {typeof lead === 'string' ? <Badge icon={lead} mood={mood} size={40} /> : lead}
      <Stack grow gap={2}>
        <Txt kind="strong">{title}</Txt>
        {!!detail && <Txt kind="small">{detail}</Txt>}
      </Stack>
      {trail}
    </Inline>
  );
}

const chevron = <Icon name="chevron-forward" size={18} />;

/** One item of a list, on its own card. */
export function ItemCard({
  onPress,
  children,
  ...line
}: LineProps & { onPress?(): void; children?: ReactNode }): ReactElement {
  return (
    <Card onPress={onPress}>
      <Line trail={onPress && chevron} {...line} />
      {children}
    </Card>
  );
}

/** One row of a `Group`. */
export function MenuRow({
  onPress,
  trail,
  ...line
}: LineProps & { onPress(): void }): ReactElement {
  return (
    <Tap onPress={onPress} meaning={line.title} style={useStyles().row}>
      <Line
        {...line}
        trail={
          <>
            {trail}
            {chevron}
          </>
        }
      />
    </Tap>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Txt kind="overline" role="heading" aria-level={2} style={useStyles().title}>
      {children}
    </Txt>
  );
}

/** Rows that share a card, under a small title. */
export function Group({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap={8}>
      {!!title && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.group}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  title: { marginTop: 8, marginHorizontal: 4 },
  group: { padding: 0, gap: 0, borderRadius: RADIUS.group },
  row: { minHeight: 64, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 10 },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
}));
