import type { ImportRow } from '@sunday-school/core';
import { useMemo, useState, type ReactElement } from 'react';
import { List } from '../../components/page/List';
import { CheckRow, Chips, ItemCard, Stack, Txt } from '../../components/UI';
import { readingOf } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';
import type { Review } from './useReview';
import { describeCandidate, describeRow } from './wording';

const FILTER_FROM = 10;

function Doubt({
  row,
  result: { tabs },
  choices,
  choose,
}: Review & { row: ImportRow }): ReactElement {
  const t = useText();
  const today = useToday();
  const options = [
    ...(row.doubt?.candidates ?? []).map((one) => ({
      id: one.id,
      title: t('import.isSame', { name: one.fullName }),
      detail: describeCandidate(tabs, one, today),
    })),
    { id: 'new', title: t('import.isNew') },
  ];
  const chosen = choices.rows?.[row.key];
  const answer = options.some(({ id }) => id === chosen) ? chosen : row.doubt?.answer;
  return (
    <ItemCard title={row.fullName} detail={describeRow(tabs, row)}>
      <Stack gap={8} role="radiogroup" aria-label={row.fullName}>
        {options.map(({ id, ...words }) => (
          <CheckRow
            key={id}
            single
            {...words}
            checked={answer === id}
            onPress={() => choose({ rows: { ...choices.rows, [row.key]: id } })}
          />
        ))}
      </Stack>
    </ItemCard>
  );
}

/** The rows that may be someone already here, or another row's person. */
export function DoubtsStep(review: Review): ReactElement {
  const t = useText();
  const { result, choices, choose } = review;
  const [onlyOpen, setOnlyOpen] = useState<ReadonlySet<string>>();
  const all = useMemo(() => result.rows.filter(({ doubt }) => doubt), [result]);
  const open = all.filter(({ doubt }) => doubt?.answer === null);
  return (
    <List
      // The open ones are those of the moment of the tap, so that no row goes from under a finger.
      reading={readingOf(
        onlyOpen
          ? all.filter(({ key, doubt }) => onlyOpen.has(key) || doubt?.answer === null)
          : all,
      )}
      keyOf={({ key }) => key}
      renderItem={({ item }) => <Doubt {...review} row={item} />}
      empty={{ icon: 'checkmark-done', title: t('import.noDoubts') }}
      header={
        all.length > 0 && (
          <>
            <Txt>{t('import.doubtsIntro', { count: all.length })}</Txt>
            {all.length > 1 && (
              <Chips
                label={t('import.forAll')}
                options={
                  [
                    { value: 'same', label: t('import.allSame') },
                    { value: 'new', label: t('import.allNew') },
                  ] as const
                }
                value={choices.otherRows}
                onChange={(otherRows) => choose({ otherRows })}
              />
            )}
            {choices.otherRows === 'same' &&
              all.some(({ doubt }) => doubt?.candidates.length !== 1) && (
                <Txt kind="small">{t('import.allSameHint')}</Txt>
              )}
            {all.length > FILTER_FROM && (
              <CheckRow
                title={t('import.onlyOpen')}
                checked={!!onlyOpen}
                onPress={() =>
                  setOnlyOpen(onlyOpen ? undefined : new Set(open.map(({ key }) => key)))
                }
              />
            )}
          </>
        )
      }
    />
  );
}
