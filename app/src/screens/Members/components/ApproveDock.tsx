import type { ReactElement } from 'react';
import { askBeforeKeeping, linkFields } from '../../../components/requests/links';
import { RightsNotice } from '../../../components/requests/RightsNotice';
import { useClasslessQuestion } from '../../../components/requests/useClasslessQuestion';
import { Button, Notice, Txt } from '../../../components/UI';
import { useAction, useSend } from '../../../hooks/useAction';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useText } from '../../../hooks/useText';
import { flash } from '../../../state/prompts';
import { describeLink, type Choice } from '../choice';

/** Approves the request whose card was last chosen in, and is in view however long that card is. */
export function ApproveDock({ choice }: { choice?: Choice }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const action = useAction();
  const classless = useClasslessQuestion();
  if (!choice?.link)
    return <Button disabled kind="main" label={t('member.chooseFirst')} onPress={() => {}} />;
  const { request, link, classIds } = choice;
  const { id, role } = request;
  if (link.person?.hasAccount) {
    const open = (): void =>
      navigation.navigate('Request', { membershipId: id, personId: link.person.id });
    return <Notice mood="warning" text={t('member.chosenLinked')} onPress={open} />;
  }

  async function approve(): Promise<void> {
    const { personName } = await askBeforeKeeping((keepDetails) =>
      send('approveMembership', {
        params: { id },
        body: { role, classIds, keepDetails, ...linkFields(link) },
      }),
    );
    flash(t('member.admitted', { name: personName }));
  }

  return (
    <>
      <RightsNotice role={role} />
      <Txt kind="small" tone="text" centred aria-live="polite">
        {`${request.displayName} ${describeLink(link)}`}
      </Txt>
      <Button
        kind="main"
        label={t('member.approveAs', { role: t(`term.${role}`) })}
        busy={action.busy}
        onPress={() => action.run(approve, classless([{ ...request, classIds }]))}
      />
    </>
  );
}
