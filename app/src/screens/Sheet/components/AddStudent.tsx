import { check, fold, fullName, indexNames, likeliestIn, type Day } from '@sunday-school/core';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactElement } from 'react';
import { Avatar, Dialog, Field, ItemCard, Txt } from '../../../components/UI';
import { useAccount } from '../../../hooks/useAccount';
import { useRead } from '../../../hooks/useRead';
import { useSettled } from '../../../hooks/useSettled';
import { useText } from '../../../hooks/useText';
import { wordProblem } from '../../../i18n';
import { directoryQuery } from '../../../state/registers';
import type { SheetView } from '../../../state/sheetView';
import type { Newcomer } from '../../../state/sheetDraft';
import { personTags } from '../../../utils/namesakes';
import { capitalised, dotted, showAge } from '../../../utils/wording';

interface Similar {
  personId: string;
  fullName: string;
  birthDate: Day | null;
  classNames?: string[];
}

interface Props {
  className: string;
  view: SheetView;
  typed: string;
  onClose(): void;
  onChosen(person: Newcomer): void;
}

const MOST_SIMILAR = 4;

/**
 * People whom a name may mean, at once from what the phone holds. The server's answer adds their
 * classes and whoever the phone lacks, and changes nobody's place.
 */
function useSimilar(name: string, { rows, others }: SheetView): Similar[] {
  const directory = useQuery(directoryQuery).data;
  const asked = useSettled(name);
  const answer = useRead(
    'listSimilarPeople',
    { query: { name: asked } },
    { enabled: asked !== '', optional: true },
  ).data;
  const index = useMemo(() => {
    const listed = (directory ?? []).map(([personId, fullName, birthDate]): Similar => ({
      personId,
      fullName,
      birthDate,
    }));
    const everyone = new Map([...listed, ...others, ...rows].map((one) => [one.personId, one]));
    const candidates = [...everyone.values()].map((one) => ({
      ...one,
      nameKey: fold(one.fullName),
    }));
    return indexNames(candidates, ({ nameKey }) => nameKey);
  }, [directory, rows, others]);
  const held = useMemo(
    () => likeliestIn(index, { name }, MOST_SIMILAR).map(({ candidate }): Similar => candidate),
    [index, name],
  );
  const fromServer = (asked === name ? (answer?.items ?? []) : [])
    .filter(({ archived }) => !archived)
    .map((one): Similar => ({ ...one, personId: one.id }));
  return [...new Map([...held, ...fromServer].map((one) => [one.personId, one])).values()].slice(
    0,
    MOST_SIMILAR,
  );
}

/** Puts someone on the sheet, as a tap like any other: nothing is stored until Save. */
export function AddStudent({ className, view, typed, onClose, onChosen }: Props): ReactElement {
  const t = useText();
  const { today } = useAccount();
  const [name, setName] = useState(capitalised(typed));
  const [tried, setTried] = useState(false);
  const { value: checked, problems } = check(fullName, name);
  const similar = useSimilar(checked ?? '', view);
  const tag = personTags(similar);

  function whereaboutsOf({ personId, classNames }: Similar): string | undefined {
    if (view.rows.some((row) => row.personId === personId)) return t('sheet.onThisSheet');
    if (view.others.some((other) => other.personId === personId)) return t('sheet.guest');
    return classNames?.join(', ');
  }

  return (
    <Dialog
      title={t('sheet.addTo', { name: className })}
      onClose={onClose}
      action={{
        label: t('sheet.addAsNew'),
        onPress: () =>
          checked
            ? onChosen({ personId: randomUUID(), fullName: checked, isNew: true })
            : setTried(true),
      }}
    >
      <Field
        label={t('people.fullName')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        onChange={setName}
        hint={t('sheet.joinsOnSave')}
        error={tried && problems?.body ? wordProblem(problems.body) : undefined}
      />
      {similar.length > 0 && (
        <Txt kind="label">{t('sheet.isItOneOf', { count: similar.length })}</Txt>
      )}
      {similar.map((person) => (
        <ItemCard
          key={person.personId}
          lead={<Avatar name={person.fullName} />}
          title={person.fullName}
          detail={dotted(
            tag(person.personId),
            showAge(person.birthDate, today),
            whereaboutsOf(person),
          )}
          onPress={() =>
            onChosen({ personId: person.personId, fullName: person.fullName, isNew: false })
          }
        />
      ))}
    </Dialog>
  );
}
