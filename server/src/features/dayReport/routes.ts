import { lastSheetDay, routes } from '@sunday-school/core';
import { ownClasses, type ClassRef } from '../../access/classes';
import { permitted, Refusal } from '../../support/refusal';
import type { Feature } from '../feature';
import { remind, remindersOn } from './reminders';
import { readDayReport } from './report';

export const dayReport: Feature = ({ serve, write, db, settings }) => {
  serve(routes.getDayReport, async ({ caller, params: { date } }) => ({
    ...(await readDayReport(db, caller, date)),
    reminders: await remindersOn(db, caller, date),
  }));

  serve(routes.remindTeachers, ({ caller, params: { date }, body, say, language }) =>
    write(caller, async (tx) => {
      const asked = new Set(body.classIds);
      const classes = (await ownClasses(tx.db, caller)).filter(({ id }) => asked.has(id));
      permitted(classes.length === asked.size);
      if (date > lastSheetDay(caller.today)) throw new Refusal('sheet_in_future');
      const day = new Date(date).toLocaleDateString(language, {
        dateStyle: 'full',
        timeZone: 'UTC',
      });
      const sender = {
        member: caller,
        relays: !!settings.relay,
        word: ({ name }: ClassRef) => ({
          title: say('reminder.title', { name }),
          body: say('reminder.body', { day }),
        }),
      };
      return { classes: await remind(tx, sender, classes, date) };
    }),
  );
};
