import { check, fold, fullName, likeliest, type Day } from '@sunday-school/core';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactElement } from 'react';
import { Avatar, Dialog, Field, ItemCard, Txt } from '../../../components/UI';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useRead } from '../../../hooks/useRead';
import { useSettled } from '../../../hooks/useSettled';
import { useText } from '../../../hooks/useText';
import { wordProblem } from '../../../i18n';
import { directoryQuery } from '../../../state/registers';
import type { RosterRow } from '../../../state/roll';
import { capitalised, dotted, showAge } from '../../../utils/wording';

type Named = Pick<RosterRow, 'personId' | 'fullName'>;
type Similar = Named & { birthDate: Day | null; classNames?: string[] };

interface Props {
  classId: string;
  className: string;
  date: Day;
  rows: readonly RosterRow[];
  typed: string;
  onClose(): void;
  onChosen(person: Named): void;
}

const MOST_SIMILAR = 4;

/** People whom a name may mean: from the server where it answers, and else from what the phone holds. */
function useSimilar(name: string, known: readonly Similar[]): Similar[] {
  const directory = useQuery(directoryQuery).data;
  const fromServer = useRead(
    'listSimilarPeople',
    { query: { name } },
    { enabled: name !== '', optional: true },
  ).data?.items;
  const held = useMemo(() => {
    const listed = (directory ?? []).map(([personId, fullName, birthDate]): Similar => ({
      personId,
      fullName,
      birthDate,
    }));
    const everyone = new Map([...listed, ...known].map((one) => [one.personId, one]));
    return [...everyone.values()].map((one) => ({ ...one, nameKey: fold(one.fullName) }));
  }, [directory, known]);
  return useMemo(
    () =>
      fromServer
        ?.filter(({ archived }) => !archived)
        .map((one) => ({ ...one, personId: one.id })) ??
      likeliest({ name }, held, MOST_SIMILAR).map(({ candidate }) => candidate),
    [fromServer, name, held],
  ).slice(0, MOST_SIMILAR);
}

/** Adds someone to the class from its sheet, through the queue, so it works offline. */
export function AddStudent({
  classId,
  className,
  date,
  rows,
  typed,
  onClose,
  onChosen,
}: Props): ReactElement {
  const t = useText();
  const { session, today } = useAccount();
  const [name, setName] = useState(capitalised(typed));
  const [tried, setTried] = useState(false);
  const { value: checked, problems } = check(fullName, name);
  const similar = useSimilar(useSettled(checked ?? ''), rows);
  const action = useAction({ quiet: true });
  const onSheet = (person: Named): boolean =>
    rows.some(({ personId }) => personId === person.personId);

  function add({ personId, fullName }: Named, isNew: boolean): void {
    action.run(async () => {
      if (!onSheet({ personId, fullName })) {
        await session.outbox.add({
          classId,
          className,
          change: { kind: 'student', date, personId, fullName, isNew },
        });
      }
      onChosen({ personId, fullName });
    });
  }

  return (
    <Dialog
      title={t('sheet.addTo', { name: className })}
      onClose={onClose}
      error={action.error}
      action={{
        label: t('sheet.addAsNew'),
        onPress: () =>
          checked ? add({ personId: randomUUID(), fullName: checked }, true) : setTried(true),
      }}
    >
      <Field
        label={t('people.fullName')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        onChange={setName}
        error={tried && problems?.body ? wordProblem(problems.body) : undefined}
      />
      {similar.length > 0 && <Txt kind="label">{t('sheet.isItOneOf')}</Txt>}
      {similar.map((person) => (
        <ItemCard
          key={person.personId}
          lead={<Avatar name={person.fullName} />}
          title={person.fullName}
          detail={dotted(
            showAge(person.birthDate, today),
            onSheet(person) ? t('sheet.onThisSheet') : person.classNames?.join(', '),
          )}
          onPress={() => add(person, false)}
        />
      ))}
    </Dialog>
  );
}
