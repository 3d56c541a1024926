import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { call } from '../../api/client';
import { byId, List } from '../../components/page/List';
import { askBeforeKeeping, isOnePerson, linkFields } from '../../components/requests/links';
import { RejectDialog } from '../../components/requests/RejectDialog';
import { useClasslessQuestion } from '../../components/requests/useClasslessQuestion';
import { Screen } from '../../components/page/Screen';
import { Button, Inline, Notice, Txt } from '../../components/UI';
import { CalledOff, explain, useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePages } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { confirm, flash } from '../../state/prompts';
import { dotted } from '../../utils/wording';
import { obstacleTo, type Choice } from './choice';
import { ReviewCard } from './components/ReviewCard';

/** Decides several requests at once. Each is ticked by itself, so that none gets in unseen. */
export function ReviewRequestsScreen(): ReactElement {
  const t = useText();
  const client = useQueryClient();
  const action = useAction();
  const requests = usePages('listMemberships', { query: { status: 'pending' } });
  const classless = useClasslessQuestion();
  /** In the order in which they were ticked. */
  const [ticked, setTicked] = useState<Choice[]>([]);
  /** The people made for requests that were approved here. */
  const [made] = useState(() => new Map<string, string | null>());
  const [failures, setFailures] = useState<string[]>([]);
  const [rejecting, setRejecting] = useState(false);
  const waiting = new Set(requests.data?.map(byId));
  const chosen = ticked.filter(({ request }) => waiting.has(request.id));
  const obstacles = new Map(
    chosen.map((one, place) => [one.request.id, obstacleTo(one, chosen.slice(0, place))]),
  );
  const ready = chosen.flatMap(({ link, ...one }) =>
    link && !obstacles.get(one.request.id) ? { ...one, link } : [],
  );
  const count = chosen.length;
  useLeaveGuard({ dirty: count > 0 });

  function tick(id: string, choice?: Choice): void {
    setTicked((all) => [
      ...all.filter(({ request }) => request.id !== id),
      ...(choice ? [choice] : []),
    ]);
  }

  /** One that fails does not stop the others, and keeps its choices. Gives the errors. */
  async function decideEach<One extends Choice>(
    some: One[],
    decide: (one: One) => Promise<unknown>,
  ): Promise<unknown[]> {
    const failed: { name: string | null; error: unknown }[] = [];
    let decided = 0;
    for (const one of some) {
      try {
        await decide(one);
        tick(one.request.id);
        decided++;
      } catch (error) {
        if (!(error instanceof CalledOff)) failed.push({ name: one.request.displayName, error });
      }
    }
    await client.invalidateQueries();
    setFailures(failed.map(({ name, error }) => `${name}: ${explain(error)}`));
    if (decided > 0) flash(t('member.decided', { count: decided }));
    return failed.map(({ error }) => error);
  }

  const approve = (): Promise<unknown> =>
    decideEach(ready, async ({ request: { id, role }, link, classIds }) => {
      const { personId } = await askBeforeKeeping((keepDetails) =>
        call('approveMembership', {
          params: { id },
          body: { role, classIds, keepDetails, ...linkFields(link, made) },
        }),
      );
      made.set(id, personId);
      // Another request for the same person has to be looked at again.
      setTicked((all) => all.filter((other) => !other.link || !isOnePerson(link, other.link)));
    });

  /** A failure leaves the dialog open, with the reason as it was typed. */
  async function reject(reason: string): Promise<void> {
    const [error] = await decideEach(chosen, ({ request: { id } }) =>
      call('rejectMembership', { params: { id }, body: { reason } }),
    );
    if (error) throw error;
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
              label={t('member.approveCount', { count: ready.length })}
              disabled={ready.length === 0}
              busy={action.busy}
              onPress={() =>
                action.run(
                  approve,
                  classless(ready.map(({ request, classIds }) => ({ ...request, classIds }))),
                )
              }
            />
          </Inline>
        </>
      }
    >
      <List
        reading={requests}
        keyOf={byId}
        rowHeight={400}
        windowSize={3}
        header={<Txt kind="small">{`${t('member.reviewText')} ${t('member.unverified')}`}</Txt>}
        empty={{ icon: 'checkmark-done', mood: 'success', title: t('member.noRequests') }}
        renderItem={({ item }) => (
          <ReviewCard
            request={item}
            ticked={chosen.find(({ request }) => request.id === item.id)}
            obstacle={obstacles.get(item.id)}
            onChange={(one) => tick(item.id, one)}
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
