import { ABSENCES_TO_FLAG } from '@sunday-school/core';
import { memo, type ReactElement, type ReactNode } from 'react';
import { MarkDots } from './MarkDots';
import { Icon, Tap, Txt, View } from '../../../components/UI';
import { RADIUS, TARGET } from '../../../constants/shape';
import { paletteStyles } from '../../../hooks/usePalette';
import { useText } from '../../../hooks/useText';
import { translate } from '../../../i18n';
import type { SheetDraftId } from '../../../state/drafts';
import type { RosterRow } from '../../../state/sheetView';
import { showDay } from '../../../utils/dates';
import { tagOf } from '../../../utils/namesakes';
import { dotted } from '../../../utils/wording';
import { useDraftMark } from '../useMarking';

interface Props {
  row: RosterRow;
  draftId: SheetDraftId;
  /** Left out for a row that always is. */
  isInView?(personId: string): boolean;
  onMark(row: RosterRow, present: boolean): void;
}

const DOTS = 4;
const always = (): boolean => true;

/** What tells a student from another of the same name. */
function tellApart({ personId, namesake, birthDate, spans: [span] }: RosterRow): string | false {
  if (!namesake) return false;
  // The tag is always there, so that a row reads as it does in a disagreement and in the history.
  return dotted(
    tagOf(personId),
    birthDate
      ? translate('sheet.born', { date: showDay(birthDate) })
      : span?.since && translate('class.since', { date: showDay(span.since) }),
  );
}

/** The part that a tap changes. It selects its own mark, and changes only colours, so nothing is laid out again. */
function MarkToggle({
  row,
  draftId,
  isInView = always,
  onMark,
  label,
  children,
}: Props & { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const present = useDraftMark(draftId, row.personId, isInView) ?? row.present;
  return (
    <Tap
      role="checkbox"
      aria-checked={present}
      aria-label={label}
      onPress={() => onMark(row, !present)}
      style={[styles.row, present && styles.present]}
    >
      <Icon name="checkmark" size={18} style={present ? styles.ticked : styles.unticked} />
      {children}
    </Tap>
  );
}

/** The whole row is the switch. */
export const StudentRow = memo(function StudentRow(props: Props) {
  const t = useText();
  const styles = useStyles();
  const { fullName, earlier, absences } = props.row;
  const dots = earlier.slice(-DOTS);
  const hint = tellApart(props.row);
  const flag = absences >= ABSENCES_TO_FLAG && t('sheet.absencesInARow', { count: absences });
  const lately =
    dots.length > 0 &&
    t('sheet.lately', { present: dots.filter(Boolean).length, count: dots.length });
  return (
    <MarkToggle {...props} label={[fullName, hint, flag || lately].filter(Boolean).join(', ')}>
      <View style={styles.text}>
        <Txt kind="strong">{fullName}</Txt>
        {(hint || flag) && (
          <Txt kind="caption" tone={flag ? 'accent' : 'quiet'}>
            {dotted(hint, flag)}
          </Txt>
        )}
      </View>
      <MarkDots marks={dots} />
    </MarkToggle>
  );
});

const CIRCLE = {
  width: 26,
  height: 26,
  borderRadius: 13,
  borderWidth: 2,
  overflow: 'hidden',
  lineHeight: 22,
  textAlign: 'center',
} as const;

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    // The gap between two rows is their own border, so that no tap falls between them.
    borderWidth: 1.5,
    borderColor: palette.background,
    backgroundColor: palette.surface,
  },
  present: { backgroundColor: palette.successTint },
  ticked: {
    ...CIRCLE,
    color: palette.surface,
    borderColor: palette.success,
    backgroundColor: palette.success,
  },
  unticked: {
    ...CIRCLE,
    color: palette.surface,
    borderColor: palette.quiet,
    backgroundColor: palette.surface,
  },
  text: { flex: 1, minWidth: 0 },
}));
