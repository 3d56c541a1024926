import {
  isSameValue,
  REQUESTABLE_ROLES,
  ROLES,
  type MemberRecord,
  type Role,
} from '@sunday-school/core';
import { useEffect, useState, type ReactElement } from 'react';
import { byId, List } from '../../components/page/List';
import { RejectDialog } from '../../components/requests/RejectDialog';
import { Screen } from '../../components/page/Screen';
import {
  Avatar,
  Button,
  Chips,
  IconButton,
  Inline,
  ItemCard,
  SearchField,
  Txt,
} from '../../components/UI';
import { UnassignedTeachers } from '../../components/classes/UnassignedTeachers';
import { useSend } from '../../hooks/useAction';
import { useClasses } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { sumOf } from '../../hooks/usePendingCount';
import { usePages, useRead } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';
import { useText } from '../../hooks/useText';
import { dotted, showAuthor } from '../../utils/wording';
import type { Choice } from './choice';
import { ApproveDock } from './components/ApproveDock';
import { DecisionList } from './components/DecisionList';
import { RequestCard } from './components/RequestCard';

interface ListProps {
  status: 'pending' | 'active';
  counts?: Record<Role, number>;
  choice?: Choice;
  onChoice(choice?: Choice): void;
}

function MemberList({ status, counts, choice, onChoice }: ListProps): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const classes = useClasses().data;
  // Among requests the search is folded away, which leaves room for the first card.
  const [searching, setSearching] = useState(status === 'active');
  const [query, setQuery] = useState('');
  const [role, setRole] = useState<Role>();
  // Held here and not in the card, which goes away when another secretary decides first.
  const [rejecting, setRejecting] = useState<MemberRecord>();
  const q = useSettled(query.trim()) || undefined;
  const members = usePages('listMemberships', { query: { status, role, q } }, { steady: true });
  // A choice goes with its card, and with a request that the applicant corrects.
  const listed = members.data?.find(({ id }) => id === choice?.request.id);
  useEffect(() => {
    if (choice && !isSameValue(listed, choice.request)) onChoice(undefined);
  }, [choice, listed, onChoice]);
  const taughtBy = ({ id }: MemberRecord): string | undefined =>
    classes &&
    (classes
      .filter(({ teacherMembershipIds }) => teacherMembershipIds.includes(id))
      .map(({ name }) => name)
      .join(', ') ||
      t('member.withoutClass'));
  const pending = status === 'pending';
  const total = sumOf(counts);
  const roles = (pending ? REQUESTABLE_ROLES : ROLES).map((value) => ({
    value,
    label: t(`term.${value}`),
    count: counts?.[value],
  }));

  return (
    <>
      <List
        reading={members}
        keyOf={byId}
        windowSize={3}
        rowHeight={pending ? 400 : undefined}
        narrowed={total > 0 && !!(q || role)}
        empty={{
          icon: 'mail-open',
          title: t('member.noRequests'),
          text: t('member.noRequestsText'),
          action: {
            label: t('member.invite'),
            icon: 'qr-code',
            onPress: () => navigation.navigate('Invite'),
          },
        }}
        header={
          total > 0 && (
            <>
              {!pending && <Txt kind="small">{t('member.areAccounts')}</Txt>}
              {!pending && <UnassignedTeachers />}
              {pending && total > 1 && (
                <Inline>
                  <Button
                    low
                    grow
                    label={t('member.decideTogether')}
                    onPress={() => navigation.navigate('ReviewRequests')}
                  />
                  {!searching && (
                    <IconButton
                      icon="search"
                      label={t('member.searchRequests')}
                      onPress={() => setSearching(true)}
                    />
                  )}
                </Inline>
              )}
              {searching && (
                <>
                  <SearchField label={t('member.search')} value={query} onChange={setQuery} />
                  <Chips<Role | undefined>
                    scrolls
                    label={t('member.role')}
                    options={[{ value: undefined, label: t('sheet.all'), count: total }, ...roles]}
                    value={role}
                    onChange={setRole}
                  />
                </>
              )}
              {pending && <Txt kind="small">{t('member.unverified')}</Txt>}
            </>
          )
        }
        renderItem={({ item }) =>
          pending ? (
            <RequestCard
              choice={choice?.request.id === item.id ? choice : { request: item, classIds: [] }}
              onChange={onChoice}
              onReject={() => setRejecting(item)}
            />
          ) : (
            <ItemCard
              lead={<Avatar name={item.personName ?? ''} />}
              title={item.personName ?? showAuthor(item.displayName)}
              detail={dotted(
                t(`term.${item.role}`),
                item.role === 'teacher' && taughtBy(item),
                item.email,
              )}
              onPress={() => navigation.navigate('Member', { membershipId: item.id })}
            />
          )
        }
      />
      {rejecting && (
        <RejectDialog
          title={t('member.rejectTitle', { name: rejecting.displayName })}
          onReject={(reason) =>
            send('rejectMembership', { params: { id: rejecting.id }, body: { reason } })
          }
          onClose={() => setRejecting(undefined)}
        />
      )}
    </>
  );
}

export function MembersScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const counts = useRead('countMemberships').data;
  const [section, setSection] = useState<'pending' | 'active' | 'history'>('pending');
  const [choice, setChoice] = useState<Choice>();
  const isDeciding = section === 'pending' && (!!choice || sumOf(counts?.pending) > 0);
  return (
    <Screen
      list
      title={t('member.title')}
      actions={
        <IconButton
          icon="qr-code-outline"
          label={t('member.invite')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
      pinned={
        <Chips
          label={t('member.title')}
          options={
            [
              {
                value: 'pending',
                label: t('member.requests'),
                count: counts && sumOf(counts.pending),
              },
              { value: 'active', label: t('member.active'), count: counts && sumOf(counts.active) },
              { value: 'history', label: t('sheet.history') },
            ] as const
          }
          value={section}
          onChange={setSection}
        />
      }
      dock={isDeciding && <ApproveDock choice={choice} />}
      needsConnection
    >
      {section === 'history' ? (
        <DecisionList />
      ) : (
        <MemberList
          key={section}
          status={section}
          counts={counts?.[section]}
          choice={choice}
          onChoice={setChoice}
        />
      )}
    </Screen>
  );
}
