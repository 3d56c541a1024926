import { z } from 'zod';
import { ROLES, STAFF } from '../rules/rights';
import { addresses } from './addresses';
import {
  authorName,
  byId,
  chosenTime,
  day,
  done,
  flag,
  id,
  instant,
  line,
  optional,
  pageOf,
  paging,
  prose,
} from './fields';
import type { RouteTable } from './route';

export const announcementForm = z.object({
  title: line(1, 120),
  body: prose(1, 2_000),
  /** Left out, the audience is the whole school. */
  classId: optional(id),
  sendAt: optional(chosenTime),
});

const announcement = z.object({
  id,
  schoolId: id,
  classId: id.nullable(),
  className: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  sendAt: instant,
  sent: z.boolean(),
  /** Somebody else sent it to the caller, who has not marked it as seen. */
  unseen: z.boolean(),
  /** It is still to be sent, and the caller is its author, a coordinator or a secretary. */
  mayCancel: z.boolean(),
  /** Of a reminder to a class's teachers: the date whose roll it asks for. */
  reminderFor: day.nullable(),
  authorName,
});
export type Announcement = z.output<typeof announcement>;

const deviceToken = z.object({ token: line(1, 1_000), platform: z.enum(['ios', 'android']) });
export type DevicePlatform = z.output<typeof deviceToken>['platform'];

export const announcementRoutes = {
  listAnnouncements: {
    ...addresses.listAnnouncements,
    summary: "The caller's feed, newest first; or, for staff, those still to be sent",
    who: ROLES,
    query: z.object({ scheduled: flag.default('false'), ...paging }),
    answer: pageOf(announcement),
  },
  getInbox: {
    ...addresses.getInbox,
    summary: 'What was sent to the caller after a position. Without one, only the latest position.',
    who: ROLES,
    query: z.object({ after: z.coerce.number<number>().int().min(0).optional() }),
    answer: z.object({
      position: z.int(),
      /** `relayed` is true where the operator's relay has taken the message for this phone. */
      messages: z.array(
        z.object({ id, title: z.string(), body: z.string(), relayed: z.boolean() }),
      ),
    }),
  },
  createAnnouncement: {
    ...addresses.createAnnouncement,
    summary: 'Sends or schedules an announcement, once for each id. A teacher needs a class.',
    who: STAFF,
    body: announcementForm.extend({ id: id.optional() }),
    answer: announcement,
  },
  cancelAnnouncement: {
    ...addresses.cancelAnnouncement,
    summary: 'Cancels an announcement that is not yet sent. A teacher cancels only their own.',
    who: STAFF,
    params: byId,
    answer: done,
  },
  markAnnouncementSeen: {
    ...addresses.markAnnouncementSeen,
    summary: 'Marks an announcement that the caller received as seen, with all sent before it',
    who: ROLES,
    params: byId,
    answer: done,
  },
  registerDevice: {
    ...addresses.registerDevice,
    summary: "Ties a phone's push token to the calling session",
    who: ROLES,
    body: deviceToken,
    answer: deviceToken,
  },
  unregisterDevice: {
    ...addresses.unregisterDevice,
    summary: "Drops the calling session's push token",
    who: 'account',
    answer: done,
  },
} as const satisfies RouteTable;
