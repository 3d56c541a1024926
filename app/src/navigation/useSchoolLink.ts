import { useEffect } from 'react';
import { notifier } from '../device/notifier';
import { flash } from '../state/prompts';
import { startPush } from '../state/push';
import { serverGateway } from '../state/push/inbox';
import { keepTrying } from '../state/retrying';
import type { Session } from '../state/session';
import { navigator } from './StageStack';

function openAnnouncement(highlight: string): void {
  if (navigator.isReady()) navigator.navigate('Announcements', { highlight });
}

/** Listens once the navigator can act, so that the tap which started the app waits until then. */
function openTappedAnnouncements(): () => void {
  if (navigator.isReady()) return notifier.onTap(openAnnouncement);
  let stopTaps: (() => void) | undefined;
  const stopWaiting = navigator.addListener('ready', () => {
    stopTaps ??= notifier.onTap(openAnnouncement);
  });
  return () => {
    stopWaiting();
    stopTaps?.();
  };
}

/** Keeps the app in touch with the server: live updates and, for an active member, push. */
export function useSchoolLink(session: Session, active: boolean): void {
  useEffect(() => {
    if (!active) return session.follow(() => undefined);
    const gateway = serverGateway(session.account);
    let live = false;
    const inbox = keepTrying(() => gateway.check({ live }).then(() => true));
    const stops = [
      inbox.stop,
      startPush(gateway, ({ id, title, body }) =>
        flash(title, {
          tone: 'primary',
          detail: body.slice(0, 120),
          onPress: () => openAnnouncement(id),
        }),
      ),
      openTappedAnnouncements(),
      session.follow((changes, waited) => {
        live = waited;
        if (!waited || changes.some(({ topic }) => topic === 'announcements' || topic === 'inbox'))
          inbox.nudge();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session, active]);
}
