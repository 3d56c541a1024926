import { ABSENCES_TO_FLAG, type Absentee } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import { Chips, Columns, Notice, SelectField } from '../../components/UI';
import { useClasses } from '../../hooks/useClasses';
import { useText } from '../../hooks/useText';
import { useOutbox } from '../../state/outbox';
import { isWaiting, type Entry } from '../../state/outbox/entries';
import { AbsenteeCard } from './AbsenteeCard';
import { ContactDialog } from './ContactDialog';
import { useAbsentees } from './useAbsentees';

const LENGTHS = [1, 2, ABSENCES_TO_FLAG, 5, 10].map((value) => ({ value, label: `${value}+` }));

const isWaitingSheet = (entry: Entry): boolean =>
  isWaiting(entry) && ['sheet', 'move'].includes(entry.change.kind);

export function AbsenteesScreen(): ReactElement {
  const t = useText();
  const classes = useClasses().data ?? [];
  const [chosen, setChosen] = useState('');
  const classId = classes.some(({ id }) => id === chosen) ? chosen : '';
  const [atLeast, setAtLeast] = useState(ABSENCES_TO_FLAG);
  const [noting, setNoting] = useState<Absentee>();
  const reading = useAbsentees(classId, atLeast);
  const hasUnsent = useOutbox(({ entries }) => entries.some(isWaitingSheet));
  return (
    <Screen
      list
      title={t('absent.title')}
      subtitle={
        reading.data
          ? t('absent.people', { count: reading.data.length })
          : t('absent.uncounted', { atLeast })
      }
    >
      <List
        reading={reading}
        keyOf={({ personId }) => personId}
        rowHeight={200}
        empty={{
          icon: 'happy',
          title: t('absent.nobody', { atLeast }),
          text: t('absent.nobodyText'),
        }}
        header={
          <>
            <Columns>
              {classes.length > 1 && (
                <SelectField
                  optional
                  label={t('absent.class')}
                  placeholder={t('absent.allClasses')}
                  options={classes}
                  value={classId}
                  onChange={setChosen}
                />
              )}
              <Chips
                even
                labelled
                label={t('absent.length')}
                options={LENGTHS}
                value={atLeast}
                onChange={setAtLeast}
              />
            </Columns>
            {hasUnsent && <Notice mood="warning" text={t('absent.unsent')} />}
          </>
        }
        renderItem={({ item }) => <AbsenteeCard absentee={item} onNote={() => setNoting(item)} />}
      />
      {noting && (
        <ContactDialog absentee={noting} classId={classId} onClose={() => setNoting(undefined)} />
      )}
    </Screen>
  );
}
