import { groupBy, type ImportChange, type ImportRow } from '@sunday-school/core';
import { useMemo, useState, type ReactElement } from 'react';
import { List } from '../../components/page/List';
import { CheckRow, Chips, ItemCard, Notice } from '../../components/UI';
import { readingOf } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { showDay } from '../../utils/dates';
import type { Review } from './useReview';
import { describeRow, showKind, showSome } from './wording';

const LOOKS = {
  problem: { lead: 'alert', mood: 'error' },
  changed: { lead: 'create', mood: 'warning' },
  new: { lead: 'person-add', mood: 'success' },
  existing: { lead: 'person', mood: 'primary' },
} as const;
type Kind = keyof typeof LOOKS;

const kindOf = ({ status, changes }: ImportRow): Kind => (changes ? 'changed' : status);
const groupOf = ({ field }: ImportChange): 'classes' | 'details' =>
  field === 'class' ? 'classes' : 'details';

function Change({ change, choices, choose }: Review & { change: ImportChange }): ReactElement {
  const t = useText();
  const { key, field, isOptional } = change;
  const [from, to] = [change.from, change.to].map((value) =>
    value && field === 'birthDate' ? showDay(value) : value,
  );
  const words = { field: showKind(field), from, to };
  const isClass = field === 'class';
  const joins = from ? 'import.joinsToo' : 'import.joins';
  if (!isOptional)
    return <Notice mood="success" text={t(isClass ? joins : 'import.fills', words)} />;
  const checked = choices.changes?.[key] ?? choices.otherChanges?.[groupOf(change)] ?? false;
  return (
    <CheckRow
      title={t(isClass ? 'import.rejoin' : 'import.replace', words)}
      detail={t(isClass ? 'import.left' : 'import.keeps', words)}
      checked={checked}
      onPress={() => choose({ changes: { ...choices.changes, [key]: !checked } })}
    />
  );
}

/** One tick for all the optional changes of a kind, in place of what was said of each. */
function ForAll({ result, choices, choose }: Review): ReactElement[] {
  const t = useText();
  const groups = useMemo(
    () =>
      groupBy(
        result.rows.flatMap(({ changes = [] }) => changes.filter((one) => one.isOptional)),
        groupOf,
      ),
    [result],
  );
  return [...groups]
    .filter(([, changes]) => changes.length > 1)
    .map(([group, changes]) => {
      const checked = changes.every(
        ({ key }) => choices.changes?.[key] ?? choices.otherChanges?.[group],
      );
      function toggle(): void {
        const keys = new Set(changes.map(({ key }) => key));
        choose({
          otherChanges: { ...choices.otherChanges, [group]: !checked },
          changes: Object.fromEntries(
            Object.entries(choices.changes ?? {}).filter(([key]) => !keys.has(key)),
          ),
        });
      }
      const title = t(group === 'classes' ? 'import.rejoinAll' : 'import.replaceAll');
      return <CheckRow key={group} title={title} checked={checked} onPress={toggle} />;
    });
}

/** What the import would add, change and leave out. */
export function ResultStep(review: Review): ReactElement {
  const t = useText();
  const { rows, tabs, newClasses } = review.result;
  // Rows with a remark come first, so that none hides behind three hundred that have none.
  const byKind = useMemo(
    () =>
      groupBy(
        [...rows].sort((a, b) => Number(b.notes.length > 0) - Number(a.notes.length > 0)),
        kindOf,
      ),
    [rows],
  );
  const kinds = (Object.keys(LOOKS) as Kind[]).filter((one) => byKind.has(one));
  const [picked, setPicked] = useState<Kind>();
  const kind = kinds.find((one) => one === picked) ?? kinds[0] ?? 'new';
  const unread = tabs.filter(({ isRead, name }) => !isRead && name).map(({ name }) => name);
  return (
    <List
      reading={readingOf(byKind.get(kind) ?? [])}
      keyOf={({ key }) => key}
      empty={{ icon: 'search', title: t('import.noRows'), text: t('import.checkColumns') }}
      header={
        <>
          {newClasses.length > 0 && (
            <Notice
              icon="school"
              text={t('import.newClasses', {
                count: newClasses.length,
                names: showSome(newClasses),
              })}
            />
          )}
          {unread.length > 0 && (
            <Notice text={t('import.unreadTabs', { names: showSome(unread) })} />
          )}
          <Chips
            label={t('common.filter')}
            options={kinds.map((value) => ({
              value,
              label: t(`import.${value}`),
              count: byKind.get(value)?.length,
            }))}
            value={kind}
            onChange={setPicked}
          />
          {kind === 'changed' && <ForAll {...review} />}
        </>
      }
      renderItem={({ item: row }) => (
        <ItemCard {...LOOKS[kind]} title={row.fullName || '—'} detail={describeRow(tabs, row)}>
          {row.notes.map((note) => (
            <Notice key={note} mood={kind === 'problem' ? 'error' : 'warning'} text={note} />
          ))}
          {row.changes?.map((change) => (
            <Change key={change.key} {...review} change={change} />
          ))}
        </ItemCard>
      )}
    />
  );
}
