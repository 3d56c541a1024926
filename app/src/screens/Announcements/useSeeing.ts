import { useIsFocused } from '@react-navigation/native';
import type { Announcement } from '@sunday-school/core';
import { useEffect, useState } from 'react';
import { call } from '../../api/client';
import { keepTrying } from '../../state/retrying';

/** Tells the server what the screen has shown. Gives the ids that are new on this visit to it. */
export function useSeeing(feed: Announcement[] = []): string[] {
  const focused = useIsFocused();
  const unseen = feed.filter((one) => one.unseen).map(({ id }) => id);
  const latest = focused ? unseen[0] : undefined;
  useEffect(() => {
    if (!latest) return undefined;
    const telling = keepTrying(() =>
      call('markAnnouncementSeen', { params: { id: latest } }).then(() => true),
    );
    telling.nudge();
    return telling.stop;
  }, [latest]);

  const [noted, setNoted] = useState<string[]>([]);
  const newOnThisVisit = focused ? [...new Set([...noted, ...unseen])] : [];
  if (newOnThisVisit.length !== noted.length) setNoted(newOnThisVisit);
  return newOnThisVisit;
}
