import {
  announcementForm,
  chosenTime,
  HOUR,
  id as anId,
  LEADERS,
  problem,
  type Announcement,
} from '@sunday-school/core';
import type { ReactElement } from 'react';
import { failedWith, storedIn } from '../../api/failure';
import { FormScreen } from '../../components/page/FormScreen';
import { CheckRow, Field, SelectField } from '../../components/UI';
import { MomentField } from '../../components/UI/DateField';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useClasses } from '../../hooks/useClasses';
import { useForm } from '../../hooks/useForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import { translate } from '../../i18n';
import { trueNow } from '../../state/contact';
import { confirm } from '../../state/prompts';
import { fromWallTime, showMoment } from '../../utils/dates';
import { toWallTime } from '../../utils/schoolRegion';

const later = chosenTime
  .refine((time) => !(Date.parse(time) < trueNow()), problem('past'))
  .optional();

/** Says what an earlier try sent, and to whom. */
function tellOf({ sent, className, sendAt, title, body }: Announcement): Promise<unknown> {
  const audience = className ?? translate('news.wholeSchool');
  return confirm({
    title: translate(sent ? 'news.wentOut' : 'news.wasScheduled'),
    message: translate('news.storedText', { audience, time: showMoment(sendAt), title, body }),
  });
}

export function ComposeScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const leads = useSchool().is(LEADERS);
  const classes = useClasses().data ?? [];
  const form = useForm({
    schema: announcementForm.extend({
      sendAt: later,
      classId: leads ? announcementForm.shape.classId : anId,
    }),
    initial: {
      title: '',
      body: '',
      classId: !leads && classes.length === 1 ? (classes[0]?.id ?? '') : '',
      sendAt: '',
    },
    prepare: (values) => ({ ...values, sendAt: fromWallTime(values.sendAt) || undefined }),
    draft: 'announcement',
    async onSubmit(body, { id, renewId }) {
      try {
        await send('createAnnouncement', { body: { ...body, id } });
      } catch (error) {
        const stored = storedIn<Announcement>(error, 'stored_differently');
        if (stored) await tellOf(stored);
        // Once the user knows what became of the first, sending again is a new act.
        if (stored || failedWith(error, 'deleted_meanwhile')) renewId();
        throw error;
      }
      navigation.goBack();
    },
  });
  // A draft may be for a class that has been archived since, and must not read as for the whole school.
  const archived = useClasses({ archived: true }).data ?? [];
  const audiences = [...classes, ...archived.filter(({ id }) => id === form.values.classId)];
  const sendAt = form.field('sendAt');
  return (
    <FormScreen
      form={form}
      title={t('news.compose')}
      action={t(sendAt.value ? 'news.schedule' : 'news.send')}
    >
      <SelectField
        optional={leads}
        label={t('news.audience')}
        icon="people-outline"
        placeholder={t(leads ? 'news.wholeSchool' : 'common.choose')}
        options={audiences}
        {...form.field('classId')}
      />
      <Field label={t('common.title')} icon="megaphone-outline" {...form.field('title')} />
      <Field multiline label={t('news.body')} {...form.field('body')} />
      <CheckRow
        title={t('news.later')}
        checked={!!sendAt.value}
        onPress={() => sendAt.onChange(sendAt.value ? '' : toWallTime(trueNow() + HOUR))}
      />
      {!!sendAt.value && <MomentField label={t('news.sendAt')} {...sendAt} />}
    </FormScreen>
  );
}
