import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, TARGET } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import { useWideRoom } from '../../hooks/useWideRoom';
import { Icon, type IconName } from './Icon';
import { useIsPainted } from './Later';
import { Frozen, Panes } from './Panes';
import { View } from './Primitives';
import { Tap } from './Tap';
import { Txt, type Tone } from './Txt';

export interface TableColumn {
  /** It wraps at its spaces. */
  title: string;
  /** What a screen reader calls a heading that can be tapped, where the title says too little. */
  label?: string;
  onPress?(): void;
  sorted?: 'ascending' | 'descending';
}

/** A short text, or a sign with its meaning. A sign without an icon is an empty cell. */
export type TableCell = string | { icon?: IconName; tone?: Tone; label: string };

export interface TableRow {
  key: string;
  title: string;
  detail?: string;
  /** A tap on the title. */
  onPress?(): void;
  /** One for each column after the first. */
  cells: readonly TableCell[];
}

interface Props {
  label: string;
  /** The first stands over the rows' titles. */
  columns: readonly TableColumn[];
  rows: readonly TableRow[];
  totals?: readonly TableRow[];
}

const ROWS_AT_ONCE = 25;
/** A table with more rows scrolls under its heading, and leaves this much of the window free. */
const LONG = { rows: 13, leaves: 190 };
const TITLES = { share: 0.4, most: 240 };
const [LETTER, PADDING] = [8.5, 8];

/** Each column after the first is as wide as its longest text, or the longest word of its heading. */
function widthsOf(columns: Props['columns'], rows: Props['rows'], fontScale: number): number[] {
  return columns.slice(1).map(({ title }, at) => {
    const letters = [...title.split(/[ \n]/), ...rows.map(({ cells }) => cells[at])].reduce(
      (most: number, cell) => (typeof cell === 'string' ? Math.max(most, cell.length) : most),
      0,
    );
    return Math.max(TARGET, Math.ceil(letters * LETTER * fontScale) + PADDING);
  });
}

/**
 * Figures in columns, for a wide screen's scrolling content. The first column stays while the rest
 * scroll sideways.
 */
export function Table({ label, columns, rows, totals }: Props): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [drawn, setDrawn] = useState(ROWS_AT_ONCE);
  const [atRight, setAtRight] = useState(false);
  const room = useWideRoom();
  const sizes = useMemo(
    () =>
      [
        Math.min(Math.round(room * TITLES.share), TITLES.most),
        ...widthsOf(columns, [...rows, ...(totals ?? [])], window.fontScale),
      ].map((width) => ({ width, flexGrow: 1 })),
    [columns, rows, totals, room, window.fontScale],
  );
  const width = sizes.reduce((sum, size) => sum + size.width, 0);
  const isLong = rows.length + (totals?.length ?? 0) > LONG.rows;
  const screenful = window.height / TARGET;
  // It starts halfway down. Then it needs more rows than the window holds, or nothing would scroll.
  const count = useIsPainted() ? Math.max(drawn, screenful) : screenful / 2;
  return (
    <View style={styles.card}>
      <Panes
        role="table"
        aria-label={label}
        width={width}
        style={isLong && { maxHeight: window.height - insets.top - LONG.leaves }}
        onAcross={({ contentOffset }) => setAtRight(contentOffset.x + room >= width - PADDING)}
        onDown={({ contentOffset, contentSize }) => {
          const nearsEnd = contentSize.height - contentOffset.y < 2 * window.height;
          if (nearsEnd && drawn < rows.length) setDrawn(drawn + ROWS_AT_ONCE);
        }}
        heading={
          <View role="row" style={[styles.row, styles.tinted]}>
            {columns.map((column, at) => (
              <Heading key={at} {...column} size={sizes[at]} frozen={at === 0} />
            ))}
          </View>
        }
      >
        {rows.slice(0, count).map((row) => (
          <Row key={row.key} row={row} sizes={sizes} />
        ))}
        {totals?.map((row) => (
          <Row key={row.key} row={row} sizes={sizes} total />
        ))}
      </Panes>
      {width - PADDING > room && !atRight && <View style={styles.more} />}
    </View>
  );
}

function Target({ onPress, ...rest }: ViewProps & { onPress?(): void }): ReactNode {
  return onPress ? <Tap {...rest} onPress={onPress} /> : <View {...rest} />;
}

function Heading({
  title,
  label,
  onPress,
  sorted,
  size,
  frozen,
}: TableColumn & { size?: ViewStyle; frozen: boolean }): ReactElement {
  const styles = useStyles();
  const Box = frozen ? Frozen : View;
  return (
    <Box
      role="columnheader"
      aria-sort={sorted}
      style={[size, frozen && styles.titles, styles.tinted]}
    >
      <Target
        onPress={onPress}
        aria-label={onPress && label}
        style={[styles.target, frozen ? styles.padded : styles.cell]}
      >
        <Txt kind="caption" tone={onPress && 'primary'} centred={!frozen} style={styles.bold}>
          {title}
        </Txt>
        {sorted && (
          <Icon
            name={sorted === 'ascending' ? 'caret-up' : 'caret-down'}
            tone="primary"
            size={12}
          />
        )}
      </Target>
    </Box>
  );
}

const Row = memo(function Row({
  row: { title, detail, onPress, cells },
  sizes,
  total,
}: {
  row: TableRow;
  sizes: ViewStyle[];
  total?: boolean;
}) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, total && styles.tinted]}>
      <Frozen role="rowheader" style={[sizes[0], styles.titles, total && styles.tinted]}>
        <Target onPress={onPress} style={[styles.target, styles.padded]}>
          <Txt kind="label" tone={onPress && 'primary'}>
            {title}
          </Txt>
          {!!detail && <Txt kind={total ? 'label' : 'caption'}>{detail}</Txt>}
        </Target>
      </Frozen>
      {cells.map((cell, at) =>
        typeof cell === 'string' ? (
          <Txt
            key={at}
            role="cell"
            kind={total ? 'label' : 'small'}
            tone="text"
            style={[sizes[at + 1], styles.figure]}
          >
            {cell}
          </Txt>
        ) : (
          <View
            key={at}
            role="cell"
            accessible
            aria-label={cell.label}
            style={[sizes[at + 1], styles.cell]}
          >
            {cell.icon && <Icon name={cell.icon} tone={cell.tone} size={20} />}
          </View>
        ),
      )}
    </View>
  );
});

const useStyles = paletteStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  /** A shadow at the edge says that more columns lie beyond it. */
  more: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    boxShadow: `inset -12px 0 10px -12px ${palette.quiet}`,
  },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.border },
  titles: { borderRightWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  tinted: { backgroundColor: palette.primaryTint },
  target: { flexGrow: 1, minHeight: TARGET, justifyContent: 'center', paddingVertical: 4 },
  padded: { paddingHorizontal: PADDING },
  cell: { alignItems: 'center', justifyContent: 'center' },
  figure: { alignSelf: 'center', textAlign: 'center', fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
}));
