import type { Person } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { Failure } from '../../api/failure';
import { LoadedScreen } from '../../components/page/Loaded';
import { MatchRows } from '../../components/people/MatchRows';
import { PeopleChooser } from '../../components/people/PeopleChooser';
import { Screen } from '../../components/page/Screen';
import { Dialog, Line, Notice, Skeleton, Txt } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { explain, useAction, useSend } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { withConsent } from '../../hooks/withConsent';
import type { ScreenProps } from '../../types/routes';
import { showDay } from '../../utils/dates';
import { describePerson } from '../../utils/people';
import { DetailChoice } from './DetailChoice';

const DETAILS = ['birthDate', 'phone'] as const;
type Chosen = Partial<Record<(typeof DETAILS)[number], string>>;

function Preview({
  gone,
  kept,
  onClose,
}: {
  gone: Person;
  kept: Person;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { today } = useSchool();
  const action = useAction({ quiet: true });
  const [params, target] = [{ id: gone.id }, { intoPersonId: kept.id }];
  const { data, error } = useRead('previewMerge', { params, query: target }, { optional: true });
  const [picked, setPicked] = useState<Chosen>({});
  const choices = DETAILS.flatMap((field) => {
    const [own, other] = [data?.survivor[field], data?.dropped[field]];
    return own && other ? [{ field, options: [own, other], value: picked[field] ?? own }] : [];
  });
  const question = {
    title: t('people.mergeKeepsTitle'),
    action: t('people.mergeKeeps'),
    danger: true,
  };
  const merge = (): Promise<void> =>
    withConsent('erasure_requested', question, (keepDetails) =>
      send('mergePeople', { params, body: { ...target, ...picked, keepDetails } }),
    )
      .then(onClose)
      .then(navigation.goBack);
  return (
    <Dialog
      title={t('people.mergeTitle', { gone: gone.fullName, kept: kept.fullName })}
      onClose={onClose}
      error={action.error ?? (error && !action.busy ? explain(error) : undefined)}
      action={{
        label: t('people.mergeAction'),
        danger: true,
        disabled: !data || (error instanceof Failure && error.kind === 'refused'),
        busy: action.busy,
        onPress: () => action.run(merge),
      }}
    >
      {!data && !error && <Skeleton cards={2} />}
      {data && (
        <>
          <Line
            lead="person"
            mood="success"
            title={t('people.stays', { name: data.survivor.fullName })}
            detail={describePerson({ ...data.survivor, ...picked }, today)}
          />
          {[gone, data.survivor].map(
            ({ id, eraseAt, fullName: name }) =>
              !!eraseAt && (
                <Notice
                  key={id}
                  mood="warning"
                  icon="trash"
                  text={t('people.mergeErasure', { name })}
                />
              ),
          )}
          {!!data.dropped.birthDate && <Notice mood="error" text={t('people.bornApart')} />}
          {choices.map(({ field, ...choice }) => (
            <DetailChoice
              key={field}
              {...choice}
              label={t(`people.${field}Choice`)}
              show={field === 'birthDate' ? showDay : undefined}
              onChange={(value) => setPicked({ ...picked, [field]: value })}
            />
          ))}
          <Line
            lead="school"
            title={t('people.movedClasses', { count: data.classNames.length })}
            detail={data.classNames.join(', ')}
          />
          <Line
            lead="checkmark-done"
            title={t('people.movedMarks', { count: data.presentMarks })}
            detail={
              data.sharedSheets > 0
                ? t('people.sharedSheets', { count: data.sharedSheets })
                : undefined
            }
          />
          <Line
            lead="chatbox"
            title={t('people.movedObservations', { count: data.observations })}
          />
          {data.movesAccount && <Line lead="shield-checkmark" title={t('people.movedAccount')} />}
          <Notice mood="warning" text={t('people.mergeWarning')} />
        </>
      )}
    </Dialog>
  );
}

function Merge({ gone }: { gone: Person }): ReactElement {
  const t = useText();
  const [kept, setKept] = useState<Person>();
  const similar =
    useRead('listSimilarPeople', { query: { name: gone.fullName } }).data?.items ?? [];
  return (
    <Screen title={t('people.merge')} subtitle={gone.fullName}>
      <Txt>{t('people.mergeText', { name: gone.fullName })}</Txt>
      <PeopleChooser exceptId={gone.id} chosenId={kept?.id} onChoose={setKept}>
        <MatchRows
          matches={similar.filter(({ id }) => id !== gone.id)}
          chosenId={kept?.id}
          onChoose={setKept}
        />
      </PeopleChooser>
      {kept && <Preview gone={gone} kept={kept} onClose={() => setKept(undefined)} />}
    </Screen>
  );
}

export function MergePeopleScreen({ route: { params } }: ScreenProps<'MergePeople'>): ReactElement {
  const person = useRead('getPerson', { params: { id: params.personId } });
  return (
    <LoadedScreen title={useText()('people.merge')} reading={person}>
      {(data) => <Merge gone={data} />}
    </LoadedScreen>
  );
}
