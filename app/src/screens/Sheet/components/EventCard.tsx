import type { SheetEvent } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Button, ItemCard, Notice, Txt, type IconName } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useText } from '../../../hooks/useText';
import { showMoment } from '../../../utils/dates';
import { showPlace, showSubject, showValue, type Tagger } from '../../../utils/sheetValues';
import { dotted, showAuthor } from '../../../utils/wording';

const ICONS: Record<SheetEvent['kind'], IconName> = {
  save: 'create',
  delete: 'trash',
  restore: 'arrow-undo',
  moveOut: 'arrow-redo',
  moveIn: 'arrow-redo',
  putBack: 'time',
};

interface Props {
  event: SheetEvent;
  tag?: Tagger;
  /** Given where the sheet can be made what it was after this. */
  onPutBack?(): void;
}

/** One step of a sheet's history. */
export function EventCard({
  event: { kind, by, place, figuresOnly, madeAt, receivedAt, changes },
  tag,
  onPutBack,
}: Props): ReactElement {
  const t = useText();
  const { currency } = useSchool().school;
  const [made, received] = [showMoment(madeAt), showMoment(receivedAt)];
  // First marks are many, and are listed by name. Corrections and disputes each get a line.
  const isFirst = ({ field, was }: SheetEvent['changes'][number]): boolean =>
    field === 'present' && was === null;
  return (
    <ItemCard
      lead={ICONS[kind]}
      mood={kind === 'delete' ? 'error' : 'primary'}
      title={t(`sheet.${kind}By`, { name: showAuthor(by), place: place && showPlace(place) })}
      detail={dotted(
        made,
        made !== received && t('sheet.receivedAt', { time: received }),
        figuresOnly && t('sheet.figuresOnly'),
      )}
    >
      {[1, 0].map((value) => {
        const names = changes
          .filter((change) => isFirst(change) && change.value === value)
          .map((change) => showSubject(change, tag));
        return (
          names.length > 0 && (
            <Txt
              key={value}
              kind="small"
              tone="text"
            >{`${t(value ? 'sheet.present' : 'sheet.absent')}: ${names.join(', ')}`}</Txt>
          )
        );
      })}
      {changes
        .filter((change) => !isFirst(change))
        .map((change) => {
          const { value, was, applied, disputed } = change;
          const [to, from] = [value, was].map(
            (one) => one !== null && showValue(change, one, currency),
          );
          const text = `${showSubject(change, tag)}: ${applied ? [from, to].filter(Boolean).join(' → ') : t('sheet.overruled', { to, from })}`;
          const key = change.field + change.personId;
          return disputed ? (
            <Notice
              key={key}
              mood="warning"
              icon="git-compare"
              text={dotted(text, t('sheet.unseen'))}
            />
          ) : (
            <Txt key={key} kind="small" tone="text">
              {text}
            </Txt>
          );
        })}
      {onPutBack && (
        <Button
          icon="time-outline"
          label={t('sheet.putBackThis')}
          name={`${t('sheet.putBackThis')}, ${made}`}
          onPress={onPutBack}
        />
      )}
    </ItemCard>
  );
}
