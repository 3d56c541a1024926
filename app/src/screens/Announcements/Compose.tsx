import {
  announcementForm,
  chosenTime,
  HOUR,
  id as anId,
  LEADERS,
  problem,
} from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { CheckRow, Field, MomentField, SelectField } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useClasses } from '../../hooks/useClasses';
import { useForm } from '../../hooks/useForm';
import { useGo } from '../../hooks/useGo';
import { useNewId } from '../../hooks/useNewId';
import { useText } from '../../hooks/useText';
import { trueNow } from '../../state/contact';
import { fromWallTime, toWallTime } from '../../utils/dates';

const later = chosenTime
  .refine((time) => !(Date.parse(time) < trueNow()), problem('past'))
  .optional();

export function ComposeScreen(): ReactElement {
  const t = useText();
  const go = useGo();
  const send = useSend();
  const id = useNewId();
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
    onSubmit: (body) => send('createAnnouncement', { body: { ...body, id } }).then(go.goBack),
  });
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
        options={classes}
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
