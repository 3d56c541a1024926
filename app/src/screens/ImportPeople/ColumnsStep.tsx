import {
  COLUMN_KINDS,
  type ColumnKind,
  type TabChoice,
  type TabReading,
} from '@sunday-school/core';
import type { ReactElement } from 'react';
import { List } from '../../components/page/List';
import {
  Card,
  CheckRow,
  Chips,
  Notice,
  SectionTitle,
  SelectField,
  Stack,
  Txt,
} from '../../components/UI';
import { readingOf } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import type { Review } from './useReview';
import { showKind } from './wording';

interface TabProps {
  tab: TabReading;
  choice: TabChoice;
  onChange(change: TabChoice): void;
}

/** How far down the titles are offered. */
const HEADER_LINES = 20;

function TabSettings({
  tab,
  choice,
  onChange,
  isAlone,
}: TabProps & { isAlone: boolean }): ReactElement {
  const t = useText();
  const { isRead, nameIsClass, headerLine } = { ...tab, ...choice };
  const lines = Array.from(
    { length: Math.max(HEADER_LINES, tab.headerLine ?? 0) },
    (_, at) => at + 1,
  );
  return (
    <Stack gap={8}>
      {!!tab.name && <SectionTitle>{t('import.tab', { name: tab.name })}</SectionTitle>}
      {!(isAlone && tab.isRead) && (
        <CheckRow
          title={t('import.readTab')}
          detail={t('import.rows', { count: tab.rowCount })}
          checked={isRead}
          onPress={() => onChange({ isRead: !isRead })}
        />
      )}
      {isRead && (
        <>
          {!!tab.question && <Notice mood="warning" text={tab.question} />}
          {!!tab.name && (
            <CheckRow
              title={t('import.nameIsClass', { name: tab.name })}
              checked={nameIsClass}
              onPress={() => onChange({ nameIsClass: !nameIsClass })}
            />
          )}
          <SelectField
            optional
            label={t('import.header')}
            placeholder={t('import.noHeader')}
            options={lines.map((line) => ({ id: String(line), name: t('import.line', { line }) }))}
            value={String(headerLine ?? '')}
            onChange={(line) => onChange({ headerLine: Number(line) || null })}
          />
        </>
      )}
    </Stack>
  );
}

function Column({ tab, choice, onChange, at }: TabProps & { at: number }): ReactElement {
  const t = useText();
  const kinds = tab.columns.map(({ kind }, place) => choice.columns?.[place] ?? kind);
  const column = tab.columns[at];
  const title = column?.header || t('import.column', { number: at + 1 });
  return (
    <Card>
      <Stack gap={2}>
        <Txt kind="strong">{title}</Txt>
        <Txt kind="small" numberOfLines={2}>
          {column?.samples.join(' · ') || t('import.noValues')}
        </Txt>
      </Stack>
      <SelectField
        low
        unlabelled
        label={title}
        icon={kinds[at] === 'unread' ? 'close' : 'arrow-forward'}
        placeholder={showKind('unread')}
        options={COLUMN_KINDS.map((id) => ({ id, name: showKind(id) }))}
        value={kinds[at] ?? 'unread'}
        onChange={(picked) =>
          onChange({
            columns: kinds.map((kind, place) => (place === at ? (picked as ColumnKind) : kind)),
          })
        }
      />
    </Card>
  );
}

function Heading({
  heading,
  choice,
  onChange,
}: TabProps & { heading: TabReading['headings'][number] }): ReactElement {
  const t = useText();
  const { line, text, readAs } = heading;
  return (
    <Chips
      labelled
      label={t('import.heading', { line, text })}
      options={
        [
          { value: 'class', label: t('import.headingClass') },
          { value: 'person', label: t('import.headingPerson') },
          { value: 'unread', label: t('import.headingUnread') },
        ] as const
      }
      value={choice.headings?.[line] ?? readAs}
      onChange={(value) => onChange({ headings: { ...choice.headings, [line]: value } })}
    />
  );
}

/** How each tab, column and heading is read. */
export function ColumnsStep({ result, choices, choose }: Review): ReactElement {
  const t = useText();
  const { tabs, ambiguousDate } = result;
  const parts = tabs.flatMap((tab, place) => {
    const choice = choices.tabs?.[place] ?? {};
    const onChange = (change: TabChoice): void =>
      choose({ tabs: { ...choices.tabs, [place]: { ...choice, ...change } } });
    const props = { tab, choice, onChange };
    const settings = <TabSettings key={place} {...props} isAlone={tabs.length === 1} />;
    if (!(choice.isRead ?? tab.isRead)) return [settings];
    return [
      settings,
      ...tab.columns.map((_, at) => <Column key={`${place} column ${at}`} {...props} at={at} />),
      ...tab.headings.map((one) => (
        <Heading key={`${place} line ${one.line}`} {...props} heading={one} />
      )),
    ];
  });
  return (
    <List
      reading={readingOf(parts)}
      keyOf={({ key }) => String(key)}
      renderItem={({ item }) => item}
      header={
        !!(ambiguousDate ?? choices.dateOrder) && (
          <Card>
            <Chips
              labelled
              label={
                ambiguousDate ? t('import.dateOrder', { value: ambiguousDate }) : t('import.dates')
              }
              options={(['dmy', 'mdy'] as const).map((value) => ({
                value,
                label: t(`import.${value}`),
              }))}
              value={choices.dateOrder}
              onChange={(dateOrder) => choose({ dateOrder })}
            />
          </Card>
        )
      }
    />
  );
}
