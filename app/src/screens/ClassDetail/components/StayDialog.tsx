import { LIMITS, touches } from '@sunday-school/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Unanswered } from '../../../components/page/Loaded';
import { Dialog, Txt } from '../../../components/UI';
import { usePages } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import { EnrolmentDialog } from './EnrolmentDialog';
import type { Stay } from './stays';

/** The list is the phone's own, and only the server knows the enrolment behind a row. */
export function StayDialog({
  classId,
  stay,
  onClose,
}: {
  classId: string;
  stay: Stay;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const enrolments = usePages('listEnrollments', {
    params: { id: classId },
    query: { limit: LIMITS.pageSize },
  });
  const { data, more } = enrolments;
  const found = data?.find((one) => one.personId === stay.personId && touches(one, stay));
  // It stays open when its own removal, or a colleague's, comes through.
  const [enrolment, setEnrolment] = useState(found);
  if (found && !enrolment) setEnrolment(found);
  useEffect(() => (enrolment ? undefined : more?.()), [enrolment, more, data]);
  if (enrolment) return <EnrolmentDialog enrolment={enrolment} onClose={onClose} />;
  return (
    <Dialog title={stay.fullName} onClose={onClose}>
      {data && !more ? <Txt>{t('class.enrolmentWaits')}</Txt> : <Unanswered reading={enrolments} />}
    </Dialog>
  );
}
