import { REMINDER_OUTCOMES, type Day, type Reminded } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { confirm } from '../../state/prompts';
import { showAuthor } from '../../utils/wording';

const showReminded = ({ className, to }: Reminded): string =>
  to.length > 0 ? `${className} (${to.map(showAuthor).join(', ')})` : className;

/** Reminds, and then says what became of each class. */
export function RemindButton({ date, classIds }: { date: Day; classIds: string[] }): ReactElement {
  const t = useText();
  const send = useSend();
  const action = useAction();

  async function remind(): Promise<void> {
    const { classes } = await send('remindTeachers', { params: { date }, body: { classIds } });
    const paragraphs = REMINDER_OUTCOMES.flatMap((outcome) => {
      const some = classes.filter((one) => one.outcome === outcome).map(showReminded);
      return some.length > 0 ? [`${t(`day.outcome_${outcome}`)}:`, ...some].join('\n') : [];
    });
    const isSent = classes.some(({ outcome }) => outcome === 'sent');
    void confirm({
      title: t(isSent ? 'day.sent' : 'day.noneSent'),
      message: paragraphs.join('\n\n'),
    });
  }

  return (
    <Button
      icon="notifications-outline"
      label={t('day.remind')}
      busy={action.busy}
      onPress={() => action.run(remind)}
    />
  );
}
