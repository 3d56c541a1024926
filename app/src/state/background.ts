import { loadPreferences } from './preferences';
import { present } from './push';
import { serverGateway } from './push/inbox';
import { resumeSession, useSession } from './session';

/** What a closed app does when the system wakes it: sends its queue, and shows new announcements. */
export async function catchUpInBackground(): Promise<void> {
  await Promise.all([loadPreferences(), resumeSession()]);
  const { session } = useSession.getState();
  if (!session) return;
  await session.outbox.drain();
  const gateway = serverGateway(session.account);
  gateway.onMessage(present);
  await gateway.check({ live: false });
}
