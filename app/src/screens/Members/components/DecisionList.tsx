import type { Decision } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { byId, List } from '../../../components/page/List';
import { ItemCard, Txt, type IconName, type Mood } from '../../../components/UI';
import { usePages } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import { showMoment } from '../../../utils/dates';
import { dotted, showAuthor } from '../../../utils/wording';

const LOOKS: Record<Decision['kind'], [IconName, Mood]> = {
  approved: ['checkmark', 'success'],
  rejected: ['close', 'error'],
  cancelled: ['close', 'warning'],
  roleChanged: ['key', 'primary'],
  relinked: ['link', 'primary'],
  removed: ['person-remove', 'error'],
  left: ['exit', 'warning'],
  passwordLink: ['lock-open', 'warning'],
  merged: ['git-merge', 'primary'],
  erased: ['trash', 'error'],
  erasureAsked: ['trash', 'warning'],
  erasureCalledOff: ['trash', 'primary'],
};

export function DecisionList(): ReactElement {
  const t = useText();
  return (
    <List
      reading={usePages('listDecisions', { query: {} })}
      keyOf={byId}
      empty={{ icon: 'time', title: t('member.noHistory') }}
      renderItem={({ item: { kind, at, by, byOperator, subject, role, personName, reason } }) => {
        const [lead, mood] = LOOKS[kind];
        const facts =
          kind === 'erased'
            ? ''
            : dotted(
                role && t(`term.${role}`),
                personName && t('member.asPerson', { name: personName }),
                reason,
              );
        return (
          <ItemCard
            lead={lead}
            mood={mood}
            title={
              kind === 'erased'
                ? t('member.erased')
                : `${t(`member.${kind}`)}: ${showAuthor(subject)}`
            }
            detail={dotted(
              byOperator ? t('member.byOperator') : t('member.by', { name: showAuthor(by) }),
              showMoment(at),
            )}
          >
            {!!facts && (
              <Txt kind="small" tone="text">
                {facts}
              </Txt>
            )}
          </ItemCard>
        );
      }}
    />
  );
}
