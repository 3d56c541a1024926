import type { Person } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Button, Card, Line, Txt } from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import { showDay } from '../../utils/dates';
import { schoolDayAt } from '../../utils/schoolRegion';

/** What a secretary sees on the page of a person whose erasure was asked for. */
export function ErasureRequest({
  person,
  eraseAt,
  onErase,
}: {
  person: Person;
  eraseAt: string;
  onErase(): void;
}): ReactElement {
  const t = useText();
  const send = useSend();
  const { run, busy } = useAction();
  const { id, fullName: name, hasAccount } = person;
  const question = {
    title: t('people.keepTitle', { name }),
    message: t('people.keepText'),
    action: t('people.keep'),
  };
  async function callOff(): Promise<void> {
    await send('callOffErasure', { params: { id } });
    flash(t('people.kept'));
  }
  return (
    <Card>
      <Line lead="trash" mood="warning" title={t('people.erasureAsked')} />
      <Txt>
        {t(hasAccount ? 'people.erasureHeld' : 'people.erasureDue', {
          date: showDay(schoolDayAt(eraseAt)),
        })}
      </Txt>
      {!hasAccount && <Button danger label={t('people.eraseNow')} onPress={onErase} />}
      <Button label={t('people.wrongPerson')} busy={busy} onPress={() => run(callOff, question)} />
    </Card>
  );
}
