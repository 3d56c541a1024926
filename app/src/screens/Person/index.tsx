import { SECRETARY } from '@sunday-school/core';
import type { ReactElement } from 'react';
import type { Output } from '../../api/client';
import { ClassAttendanceCard } from '../../components/reports/ClassAttendanceCard';
import { DatedMarks, MARKS_PER_PAGE } from '../../components/reports/DatedMarks';
import { LoadedScreen } from '../../components/page/Loaded';
import { PhoneLine } from '../../components/people/PhoneLine';
import { Screen } from '../../components/page/Screen';
import {
  Card,
  Columns,
  Group,
  IconButton,
  ItemCard,
  Line,
  MenuRow,
  Notice,
  SectionTitle,
  Stack,
  Txt,
} from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePages, useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';
import { showDay } from '../../utils/dates';
import { tagOf } from '../../utils/namesakes';
import { showAge } from '../../utils/wording';
import { ErasureRequest } from './ErasureRequest';
import { Observations } from './Observations';

function SchoolLife({ person: { id, classes } }: { person: Output<'getPerson'> }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const hasMarks = classes.some(({ expected }) => expected > 0);
  const marks = usePages(
    'listPersonMarks',
    { params: { id }, query: { limit: MARKS_PER_PAGE } },
    { enabled: hasMarks },
  );
  return (
    <>
      <SectionTitle>{t('class.title')}</SectionTitle>
      {classes.length === 0 && <Txt kind="small">{t('people.noClasses')}</Txt>}
      {classes.map((attendance) => (
        <ClassAttendanceCard
          key={attendance.classId}
          attendance={attendance}
          onPress={() => navigation.navigate('ClassDetail', { classId: attendance.classId })}
        />
      ))}
      {hasMarks && (
        <DatedMarks
          marks={marks}
          namesClass={classes.length > 1}
          onOpen={(sheet) => navigation.navigate('Sheet', sheet)}
        />
      )}
      <Observations personId={id} />
    </>
  );
}

function ErasedPage({ person }: { person: Output<'getPerson'> }): ReactElement {
  return (
    <Screen title={person.fullName} subtitle={tagOf(person.id)}>
      <Notice icon="trash" text={useText()('people.erasedText')} />
      <SchoolLife person={person} />
    </Screen>
  );
}

function PersonPage({ person }: { person: Output<'getPerson'> }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { run } = useAction();
  const { today, is } = useSchool();
  const { id, fullName: name, birthDate, phone, archived, account, hasAccount } = person;
  const params = { id };
  const archiveQuestion = {
    title: t('people.archiveTitle', { name }),
    message: t('people.archiveText'),
    action: t('common.archive'),
    danger: true,
  };
  const eraseQuestion = {
    title: t('people.eraseTitle', { name }),
    message: t('people.eraseText'),
    action: t('people.erase'),
    danger: true,
  };
  const erase = (): void => run(() => send('erasePerson', { params }), eraseQuestion);

  return (
    <Screen
      wide
      title={name}
      subtitle={tagOf(id)}
      actions={
        <IconButton
          icon="create-outline"
          label={t('people.edit')}
          onPress={() => navigation.navigate('PersonForm', { personId: id })}
        />
      }
    >
      {!!person.eraseAt && (
        <ErasureRequest person={person} eraseAt={person.eraseAt} onErase={erase} />
      )}
      {archived && <Notice mood="warning" icon="archive" text={t('people.archivedText')} />}
      <Columns>
        <Stack>
          {!!(birthDate || phone) && (
            <Card>
              {!!birthDate && (
                <Line lead="gift" title={showDay(birthDate)} detail={showAge(birthDate, today)} />
              )}
              {!!phone && <PhoneLine name={name} phone={phone} />}
            </Card>
          )}
          <SchoolLife person={person} />
        </Stack>
        <Stack>
          <SectionTitle>{t('profile.account')}</SectionTitle>
          {account ? (
            <ItemCard
              lead="shield-checkmark"
              mood="success"
              title={account.email}
              detail={t(`term.${account.role}`)}
              onPress={() => navigation.navigate('Member', { membershipId: account.membershipId })}
            />
          ) : (
            <ItemCard
              lead="person"
              title={t(hasAccount ? 'people.hasAccount' : 'people.noAccount')}
            />
          )}
          <Group title={t('people.record')}>
            {is(SECRETARY) && (
              <MenuRow
                lead="git-merge"
                title={t('people.merge')}
                onPress={() => navigation.navigate('MergePeople', { personId: id })}
              />
            )}
            <MenuRow
              lead="archive"
              title={t(archived ? 'common.restore' : 'common.archive')}
              onPress={() =>
                run(
                  () => send('updatePerson', { params, body: { archived: !archived } }),
                  archived ? undefined : archiveQuestion,
                )
              }
            />
            {is(SECRETARY) && (
              <MenuRow lead="trash" mood="error" title={t('people.erase')} onPress={erase} />
            )}
          </Group>
        </Stack>
      </Columns>
    </Screen>
  );
}

export function PersonScreen({ route: { params } }: ScreenProps<'Person'>): ReactElement {
  const person = useRead('getPerson', { params: { id: params.personId } });
  return (
    <LoadedScreen title={useText()('people.one')} reading={person}>
      {(data) => (data.erased ? <ErasedPage person={data} /> : <PersonPage person={data} />)}
    </LoadedScreen>
  );
}
