import type { OfferingDay } from '@sunday-school/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import {
  Button,
  IconButton,
  Inline,
  ItemCard,
  SectionTitle,
  Stack,
  Txt,
} from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import type { PagedReading } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import { showDay } from '../../utils/dates';
import { dotted, showMoney } from '../../utils/wording';
import { showChange } from './wording';

function DayCard({ day }: { day: OfferingDay }): ReactElement {
  const t = useText();
  const send = useSend();
  const { currency } = useSchool().school;
  const action = useAction();
  const [id, setId] = useState(randomUUID);
  const { byHandCents, overlapCents, ...seen } = day;
  const leftCents = day.sheetCents - day.recordedCents;
  const facts = {
    date: showDay(day.date),
    amount: showChange(leftCents, currency),
    left: showMoney(leftCents, currency),
    sheets: showMoney(day.sheetCents, currency),
    recorded: showMoney(day.recordedCents, currency),
    byHand: showMoney(byHandCents, currency),
  };
  const isPartlyRecorded = day.recordedCents !== 0;
  const mayCountTwice = overlapCents > 0;
  const explanation = dotted(
    isPartlyRecorded && t('finance.soFar', facts),
    mayCountTwice && t('finance.byHand', facts),
  );

  async function record(withoutEntryCents?: number): Promise<void> {
    const body = { ...seen, id, withoutEntryCents };
    const { differenceCents, restCents } = await send('recordOfferings', { body });
    setId(randomUUID());
    const rest = showMoney(restCents, currency);
    if (restCents > 0) flash(t('finance.restToRecord', { ...facts, rest }), { tone: 'primary' });
    else if (differenceCents === 0) flash(t('finance.recordedBefore', facts), { tone: 'primary' });
    else flash(t(withoutEntryCents ? 'finance.marked' : 'finance.recorded', facts));
  }

  const twiceQuestion = {
    title: t('finance.twiceTitle', facts),
    message: t('finance.twiceText', facts),
    action: t('finance.record'),
    alternative: {
      label: t('finance.sameMoney'),
      onPress: () => action.run(() => record(overlapCents)),
    },
  };
  const markQuestion = {
    title: t('finance.markTitle'),
    message: t('finance.markText', facts),
    action: t('finance.mark'),
  };

  return (
    <ItemCard
      title={facts.amount}
      detail={facts.date}
      trail={
        <Inline gap={0}>
          <Button
            label={t('finance.record')}
            name={`${t('finance.record')}, ${facts.date}`}
            busy={action.busy}
            onPress={() => action.run(() => record(), mayCountTwice ? twiceQuestion : undefined)}
          />
          <IconButton
            icon="close"
            tone="quiet"
            label={`${t('finance.mark')}, ${facts.date}`}
            disabled={action.busy}
            onPress={() => action.run(() => record(leftCents), markQuestion)}
          />
        </Inline>
      }
    >
      {!!explanation && <Txt kind="small">{explanation}</Txt>}
    </ItemCard>
  );
}

const SHOWN_AT_FIRST = 2;

/** The days whose sheets differ from the books, in any period, so that none is overlooked. */
export function Offerings({ days }: { days: PagedReading<OfferingDay> }): ReactElement {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  const { data = [], more } = days;
  const shown = isOpen ? data : data.slice(0, SHOWN_AT_FIRST);
  const showMore = shown.length < data.length ? () => setOpen(true) : more;
  return (
    <Stack gap={8}>
      <SectionTitle>{t('finance.unrecorded')}</SectionTitle>
      {shown.map((day) => (
        // Other amounts make another request, which needs an id of its own.
        <DayCard key={`${day.date} ${day.sheetCents} ${day.recordedCents}`} day={day} />
      ))}
      {showMore && <Button kind="bare" label={t('finance.earlierDays')} onPress={showMore} />}
    </Stack>
  );
}
