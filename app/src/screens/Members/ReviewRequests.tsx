import type { MemberRecord } from '@sunday-school/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { call } from '../../api/client';
import { byId, List } from '../../components/List';
import { Applicant } from '../../components/requests/Applicant';
import { LinkChoices } from '../../components/requests/LinkChoices';
import { proposeLink, useSuggestions, type Link } from '../../components/requests/links';
import { RejectDialog } from '../../components/requests/RejectDialog';
import { RightsNotice } from '../../components/requests/RightsNotice';
import { Screen } from '../../components/Screen';
import { Button, Card, CheckRow, Inline, Notice, Txt } from '../../components/UI';
import { explain, useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePages } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { confirm, flash } from '../../state/prompts';
import { dotted } from '../../utils/wording';

/** A request that the secretary has ticked, with the link that was on screen. */
interface Ticked {
  request: MemberRecord;
  link?: Link;
}

function ReviewCard({
  request,
  ticked,
  onChange,
}: {
  request: MemberRecord;
  ticked?: Ticked;
  onChange(ticked?: Ticked): void;
}): ReactElement {
  const t = useText();
  const suggestions = useSuggestions(request);
  const { data: matches, error } = suggestions;
  const link = ticked ? ticked.link : matches && proposeLink(request, matches);
  return (
    <Card>
      <Applicant request={request} />
      <LinkChoices
        {...{ request, suggestions, link }}
        onChange={(chosen) => onChange({ request, link: chosen })}
      />
      <RightsNotice role={request.role} />
      {/* A tick keeps the link on screen, so there is none to give while the link is on its way. */}
      {(matches || error || ticked) && (
        <CheckRow
          title={t('member.include', { name: request.displayName })}
          checked={!!ticked}
          onPress={() => onChange(ticked ? undefined : { request, link })}
        />
      )}
    </Card>
  );
}

/** Decides several requests at once. Each is ticked by itself, so that none gets in unseen. */
export function ReviewRequestsScreen(): ReactElement {
  const t = useText();
  const client = useQueryClient();
  const action = useAction();
  const requests = usePages('listMemberships', { query: { status: 'pending' } });
  const [ticked, setTicked] = useState<Record<string, Ticked | undefined>>({});
  const [failures, setFailures] = useState<string[]>([]);
  const [rejecting, setRejecting] = useState(false);
  const chosen = (requests.data ?? []).flatMap(({ id }) => ticked[id] ?? []);
  const count = chosen.length;
  useLeaveGuard({ dirty: count > 0 });

  /** One that fails does not stop the others, and keeps its choices. */
  async function decideEach(decide: (one: Ticked) => Promise<unknown> | string): Promise<void> {
    const failed: string[] = [];
    for (const one of chosen) {
      const outcome = decide(one);
      const cause =
        typeof outcome === 'string' ? outcome : await outcome.then(() => undefined, explain);
      if (cause) failed.push(`${one.request.displayName}: ${cause}`);
      else setTicked((all) => ({ ...all, [one.request.id]: undefined }));
    }
    await client.invalidateQueries();
    setFailures(failed);
    if (failed.length < count) flash(t('member.decided', { count: count - failed.length }));
  }

  const approve = (): Promise<void> =>
    decideEach(({ request: { id, role }, link }) =>
      link
        ? call('approveMembership', { params: { id }, body: { role, ...link } })
        : t('member.chooseFirst'),
    );

  /** A failure leaves the dialog open, with the reason as it was typed. */
  async function reject(reason: string): Promise<void> {
    const sent: Promise<unknown>[] = [];
    await decideEach(({ request: { id } }) => {
      const request = call('rejectMembership', { params: { id }, body: { reason } });
      sent.push(request);
      return request;
    });
    await Promise.all(sent);
  }

  return (
    <Screen
      list
      needsConnection
      title={t('member.decideTogether')}
      dock={
        <>
          {failures.length > 0 && (
            <Notice
              mood="error"
              text={dotted(t('member.notDecided', { count: failures.length }), failures[0])}
              onPress={() =>
                void confirm({
                  title: t('member.notDecided', { count: failures.length }),
                  message: failures.join('\n\n'),
                })
              }
            />
          )}
          <Inline wrap>
            <Button
              danger
              label={t('member.rejectCount', { count })}
              disabled={count === 0 || action.busy}
              onPress={() => setRejecting(true)}
            />
            <Button
              grow
              kind="main"
              label={t('member.approveCount', { count })}
              disabled={count === 0}
              busy={action.busy}
              onPress={() => action.run(approve)}
            />
          </Inline>
        </>
      }
    >
      <List
        reading={requests}
        keyOf={byId}
        windowSize={3}
        header={<Txt kind="small">{`${t('member.reviewText')} ${t('member.unverified')}`}</Txt>}
        empty={{ icon: 'checkmark-done', mood: 'success', title: t('member.noRequests') }}
        renderItem={({ item }) => (
          <ReviewCard
            request={item}
            ticked={ticked[item.id]}
            onChange={(one) => setTicked((all) => ({ ...all, [item.id]: one }))}
          />
        )}
      />
      {rejecting && (
        <RejectDialog
          title={t('member.rejectCount', { count })}
          onReject={reject}
          onClose={() => setRejecting(false)}
        />
      )}
    </Screen>
  );
}
