import { useEffect, useState, type ReactElement } from 'react';
import { Notice } from '../../components/UI';
import { reportError } from '../../device/crashReports';
import { useText } from '../../hooks/useText';
import { unsentByAccount, type Unsent } from '../../state/accounts';
import { useServer } from '../../state/server';

/** Says that changes wait on this phone, and for whom, and nothing of what they are. */
export function UnsentNotices({ server }: { server: string }): ReactElement[] {
  const t = useText();
  const [unsent, setUnsent] = useState<Unsent[]>([]);
  const epoch = useServer((choice) => choice.epoch);
  useEffect(
    () => void unsentByAccount(server, epoch).then(setUnsent, reportError),
    [server, epoch],
  );
  return unsent.map(({ email, count }, index) => (
    <Notice
      key={index}
      mood="warning"
      icon="cloud-upload"
      text={t('sync.waitForSignIn', { count, account: email ?? t('sync.earlierAccount') })}
    />
  ));
}
