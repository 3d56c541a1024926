import type { MemberRecord } from '@sunday-school/core';
import type { ReactElement, ReactNode } from 'react';
import { useSchool } from '../../hooks/useAccount';
import { useText } from '../../hooks/useText';
import { trueNow } from '../../state/contact';
import { showDay, showWait } from '../../utils/dates';
import { schoolDayAt } from '../../utils/schoolRegion';
import { dotted, showAge, showAuthor } from '../../utils/wording';
import { Avatar, Inline, Line, Notice, Pill, Txt } from '../UI';

/** All that is known of someone who asks to join. */
export function Applicant({
  request,
  trail,
}: {
  request: MemberRecord;
  trail?: ReactNode;
}): ReactElement {
  const t = useText();
  const { today } = useSchool();
  const { email, role, requestedAt, birthDate, note, earlier } = request;
  const name = showAuthor(request.displayName);
  return (
    <>
      <Line lead={<Avatar name={name} />} title={name} detail={email ?? undefined} trail={trail} />
      <Inline wrap>
        <Pill mood={role === 'student' ? 'primary' : 'warning'} text={t(`term.${role}`)} />
        <Txt kind="small" style={{ flexShrink: 1 }}>
          {dotted(
            t('member.waited', { time: showWait(requestedAt, trueNow()) }),
            birthDate && t('sheet.born', { date: showDay(birthDate) }),
            showAge(birthDate, today),
          )}
        </Txt>
      </Inline>
      {!!note && (
        <Txt kind="small" tone="text">
          “{note}”
        </Txt>
      )}
      {earlier && (
        <Notice
          mood="warning"
          icon="time"
          text={dotted(
            t('member.earlier', {
              outcome: t(`member.${earlier.kind}`),
              date: showDay(schoolDayAt(earlier.at)),
            }),
            earlier.reason,
          )}
        />
      )}
    </>
  );
}
