import { ABSENCES_TO_FLAG } from '@sunday-school/core';
import { memo } from 'react';
import { View } from 'react-native';
import { MarkDots } from '../../../components/MarkDots';
import { Icon, Tap, Txt } from '../../../components/UI';
import { RADIUS } from '../../../constants/shape';
import { paletteStyles } from '../../../hooks/usePalette';
import { useText } from '../../../hooks/useText';
import { translate } from '../../../i18n';
import { useDrafts, type SheetDraftId } from '../../../state/drafts';
import type { RosterRow } from '../../../state/roll';
import { showDay } from '../../../utils/dates';
import { dotted } from '../../../utils/wording';

interface Props {
  row: RosterRow;
  draftId: SheetDraftId;
  onMark(row: RosterRow, present: boolean): void;
}

const DOTS = 4;

/** What tells a student from another of the same name. */
function tellApart({ namesake, birthDate, spans: [span] }: RosterRow): string | false {
  if (!namesake) return false;
  if (birthDate) return translate('sheet.born', { date: showDay(birthDate) });
  return dotted(
    `#${namesake}`,
    span?.since && translate('class.since', { date: showDay(span.since) }),
  );
}

/** The whole row is the switch. It selects its own mark, so a tap renders no other row. */
export const StudentRow = memo(function StudentRow({ row, draftId, onMark }: Props) {
  const t = useText();
  const styles = useStyles();
  const present = useDrafts(({ drafts }) => drafts[draftId]?.marks[row.personId]) ?? row.present;
  const dots = row.earlier.slice(-DOTS);
  const hint = tellApart(row);
  const flag =
    row.absences >= ABSENCES_TO_FLAG && t('sheet.absencesInARow', { count: row.absences });
  const lately =
    dots.length > 0 &&
    t('sheet.lately', { present: dots.filter(Boolean).length, count: dots.length });
  return (
    <Tap
      role="checkbox"
      aria-checked={present}
      aria-label={[row.fullName, hint, flag || lately].filter(Boolean).join(', ')}
      onPress={() => onMark(row, !present)}
      style={[styles.row, present && styles.present]}
    >
      <Icon
        name={present ? 'checkmark-circle' : 'ellipse-outline'}
        tone={present ? 'success' : 'quiet'}
        size={30}
      />
      <View style={styles.text}>
        <Txt kind="strong">{row.fullName}</Txt>
        {hint && <Txt kind="small">{hint}</Txt>}
        {flag && (
          <Txt kind="small" tone="accent">
            {flag}
          </Txt>
        )}
      </View>
      <MarkDots marks={dots} />
    </Tap>
  );
});

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  present: { borderColor: palette.successFill, backgroundColor: palette.successTint },
  text: { flex: 1, minWidth: 0 },
}));
