import { addDays, weekdayOf } from '@sunday-school/core';
import { presentIn } from '../server/test/support/school';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  daysAgo,
  dialog,
  field,
  queued,
  readyForOffline,
  row,
  sees,
  sheetPath,
  tab,
  text,
  throughSignIn,
  today,
} from './support/screen';
import { markAndSave, NAMES, offline, setUp, ticked } from './support/sheet';

test.describe('the sheet', () => {
  test('filters hold their rows still, combine with the search, and hide nothing from Save', async ({
    server,
    phone,
  }) => {
    const { page, stored } = await setUp({ server, phone });
    await button(page, 'All present').click();
    await card(page, 'Undo').click();
    await expect(ticked(page)).toHaveCount(0);
    await row(page, 'Ana Souza').click();
    await chip(page, 'Absent 3').click();
    const place = await row(page, 'Cai Tran').boundingBox();
    await row(page, 'Ben Okafor').click();
    await expect(chip(page, 'Absent 2')).toBeChecked();
    expect(await row(page, 'Cai Tran').boundingBox()).toEqual(place);
    await field(page, 'Find a student').fill('ana');
    await expect(chip(page, 'Present 1')).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveCount(0);
    await markAndSave(page);
    await expect.poll(stored).toEqual(['Ana Souza', 'Ben Okafor']);
  });

  test('can be taken with a keyboard alone, name after name', async ({ server, phone }) => {
    const { page, stored } = await setUp({ server, phone });
    await field(page, 'Find a student').focus();
    for (const typed of ['conceicao joao', 'OKAF']) {
      await page.keyboard.type(typed);
      await expect(page.getByRole('checkbox')).toHaveCount(1);
      await page.keyboard.press('Enter');
      await expect(field(page, 'Find a student')).toHaveValue('');
    }
    await sees(page, 'Ben Okafor is present');
    for (const target of [row(page, 'Cai Tran'), button(page, 'Save')]) {
      for (
        let tabs = 0;
        tabs < 40 && !(await target.evaluate((element) => element === document.activeElement));
        tabs++
      )
        await page.keyboard.press('Tab');
      await page.keyboard.press('Space');
    }
    await expect.poll(stored).toEqual(NAMES.slice(1));
  });

  test("keeps unsaved taps through a reload and a colleague's save", async ({ server, phone }) => {
    const { page, klass, stored } = await setUp({ server, phone });
    await row(page, 'Ana Souza').click();
    await field(page, 'Bibles').fill('3');
    await page.reload();
    await expect(row(page, 'Ana Souza')).toBeChecked();
    await klass.save(today(), {
      marks: [{ personId: klass.students[1], present: true }],
      visitors: 5,
    });
    await expect(row(page, 'Ben Okafor')).toBeChecked();
    await expect(ticked(page)).toHaveCount(2);
    await markAndSave(page);
    await expect.poll(stored).toEqual(['Ana Souza', 'Ben Okafor']);
    expect((await klass.sheet(today())).session).toMatchObject({ visitors: 5, bibles: 3 });
  });

  test('reads the offering in Portuguese, and refuses one that reads two ways', async ({
    server,
    phone,
  }) => {
    const { page, klass } = await setUp(
      { server, phone },
      { details: { currency: 'BRL' }, options: { locale: 'pt-BR' } },
    );
    await row(page, 'Ana Souza').click();
    await field(page, 'Oferta (R$)').fill('1,234');
    await button(page, 'Salvar').click();
    await sees(page, /Oferta: Não ficou claro se são milhares ou centavos/);
    await field(page, 'Oferta (R$)').fill('1.234,56');
    await button(page, 'Salvar').click();
    await sees(page, 'Salva e enviada');
    expect((await klass.sheet(today())).session.offeringCents).toBe(123456);
  });

  test('flags three absences, asks before an empty save, and can be deleted and restored', async ({
    server,
    phone,
  }) => {
    const { page, klass } = await setUp({ server, phone });
    for (const days of [21, 14, 7]) await klass.mark(daysAgo(days), klass.students.slice(1));
    await expect(row(page, 'Ana Souza, 3 absences in a row')).toBeVisible();
    await markAndSave(page);
    await button(page, 'Save anyway').click();
    await sees(page, 'Saved and synced');
    await button(page, 'History').click();
    await button(page, 'Delete sheet').click();
    await confirm(page, 'Delete sheet');
    await sees(page, 'Deleted by Tom Teacher');
    expect((await klass.report()).expected).toBe(12);
    await button(page, 'Restore sheet').click();
    await sees(page, 'Restored by Tom Teacher');
    expect((await klass.report()).expected).toBe(16);
  });

  test('works with text at 200%', async ({ server, phone }) => {
    const { page, stored } = await setUp({ server, phone });
    await row(page, 'Ana Souza').click();
    // A phone enlarges text and not icons or layout, which a browser's zoom cannot imitate.
    await page.evaluate(() => {
      const texts = [...document.querySelectorAll('[dir=auto], input')].filter(
        (element) =>
          !element.closest('[role=tab]') && !/ionicons/i.test(getComputedStyle(element).fontFamily),
      );
      const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
      texts.forEach((element, index) => (element.style.fontSize = `${2 * sizes[index]}px`));
    });
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/large-text.png` });
    for (const name of NAMES) {
      const { x, width } = await text(page, name).boundingBox();
      expect(x + width).toBeLessThan(360);
    }
    await markAndSave(page, 'João da Conceição');
    await expect.poll(stored).toEqual(['Ana Souza', 'João da Conceição']);
  });

  test('students move to another class, and an enrolment gets an end', async ({
    server,
    phone,
  }) => {
    const { school, klass } = await setUp({ server, phone });
    const youth = await school.addClass('Youth');
    const page = await phone(school.secretary, `/classes/${klass.id}`);
    await button(page, 'Move students').click();
    await button(page, /^New class/).click();
    await chip(page, 'Youth').click();
    for (const name of NAMES.slice(0, 2)) await row(page, name).click();
    await button(page, 'Move 2').click();
    await button(page, 'Enrolment dates: Cai Tran').click();
    await field(page, 'Last day').fill(daysAgo(3));
    await button(page, 'Save').click();
    await expect(chip(page, 'Former 3')).toBeVisible();
    expect((await youth.sheet(today())).students).toHaveLength(2);
  });
});

test.describe('without a network', () => {
  test('weeks later, a class never opened here takes a roll, a newcomer and an observation', async ({
    server,
    phone,
  }) => {
    const school = await server.school();
    const [, klass] = [
      await school.addClass('Adults', ['Mary Clark']),
      await school.addClass('Juniors', NAMES),
    ];
    const page = await phone(school.secretary, '/more');
    await readyForOffline(page, klass);
    await offline(page);
    await page.clock.install({ time: Date.now() + 40 * 86_400_000 });
    await page.reload();
    await tab(page, 'Attendance').click();
    await field(page, 'Another date').fill(daysAgo(1));
    await card(page, /Juniors.*Not taken/).click();
    for (const [typed, choice] of [
      ['mary clarke', /^Mary Clark/],
      ['zoe newcomer', 'Add as a new person'],
    ]) {
      await field(page, 'Find a student').fill(typed);
      await button(page, `Add "${typed}" to the class`).click();
      await confirm(page, choice);
      await expect(dialog(page)).toBeHidden();
    }
    await markAndSave(page);
    await button(page, 'Back').click();
    await expect(card(page, /Juniors.*Waiting to sync.*2\/6/)).toBeVisible();
    await page.goto(`/classes/${klass.id}?tab=observations`);
    await button(page, 'Add observation').click();
    await field(page, 'Observation').fill('Two visitors stayed');
    await field(page, 'Date').fill(daysAgo(1));
    await button(page, 'Save').click();
    await sees(page, 'Two visitors stayed');
    await sees(page, 'Offline – 2 changes pending');

    await offline(page, false);
    await expect.poll(() => queued(page)).toEqual([]);
    expect(presentIn(await klass.sheet(daysAgo(1)))).toEqual(['Mary Clark', 'Zoe Newcomer']);
    expect((await school.secretary.listPeople({ query: { q: 'mary' } })).items).toHaveLength(1);
    await expect(page.getByText('Two visitors stayed')).toHaveCount(1);
  });

  test('a sheet of Sunday 22:30 in São Paulo is Sunday after a restart, on Monday, and in Tokyo', async ({
    server,
    phone,
  }) => {
    const zone = 'America/Sao_Paulo';
    const { page, school, klass, stored } = await setUp(
      { server, phone },
      { details: { timeZone: zone }, dates: { since: daysAgo(60) }, options: { timezoneId: zone } },
    );
    const sunday = addDays(today(), -7 - weekdayOf(today()));
    await offline(page);
    await page.clock.install({ time: `${sunday}T22:30:00-03:00` });
    await page.reload();
    await sees(page, /^Sunday, /);
    await markAndSave(page, 'Ana Souza');
    await sees(page, 'Saved on this phone');
    await page.clock.setSystemTime(`${addDays(sunday, 1)}T08:00:00-03:00`);
    await page.reload();
    await sees(page, /^Monday, /);
    await button(page, 'Another date').click();
    await chip(page, /^Sun, /).click();
    await expect(row(page, 'Ana Souza')).toBeChecked();
    await offline(page, false);
    await expect.poll(() => stored(sunday)).toEqual(['Ana Souza']);

    const inTokyo = await phone(school.secretary, `/classes/${klass.id}?tab=report`, {
      timezoneId: 'Asia/Tokyo',
    });
    await chip(inTokyo, 'Every sheet').click();
    await expect(card(inTokyo, /^Sunday, .*1 of 4 present/)).toBeVisible();
  });

  test('two phones keep both halves, and show where they disagreed until someone decides', async ({
    server,
    phone,
  }) => {
    const { page, school, klass, stored } = await setUp({ server, phone });
    const other = await phone(school.secretary, sheetPath(klass));
    await readyForOffline(other, klass);
    await Promise.all([offline(page), offline(other)]);
    await markAndSave(page, 'Ana Souza', 'Ben Okafor');
    await sees(page, 'Saved on this phone');
    // That save is then a minute old, so no delay in transit can make it the later one.
    await page.clock.setSystemTime(Date.now() + 60_000);
    await markAndSave(other, 'Cai Tran', 'Ben Okafor', 'Ben Okafor');
    await Promise.all([offline(page, false), offline(other, false)]);
    await card(page, /^Two people disagreed/).click();
    expect(await stored()).toEqual(['Ana Souza', 'Cai Tran']);
    await chip(page.getByRole('radiogroup', { name: 'Ben Okafor' }), /^Present.*Tom/).click();
    await confirm(page, 'Confirm');
    await expect(ticked(other)).toHaveCount(3);
    await expect(text(page, /disagreed/)).toBeHidden();
    // The other taker left Ana unticked, and is shown that until they have looked themselves.
    await card(other, 'Two people disagreed on 1 item').click();
    await expect(dialog(other).getByRole('radiogroup')).toHaveAccessibleName('Ana Souza');
  });

  test("a phone whose clock is a year ahead takes today's roll, and a later correction holds", async ({
    server,
    phone,
  }) => {
    const { page, klass, stored } = await setUp({ server, phone });
    await page.clock.install({ time: Date.now() + 365 * 86_400_000 });
    await page.reload();
    await sees(page, new RegExp(`, ${today().slice(0, 4)}$`));
    await markAndSave(page, 'Ana Souza', 'Ben Okafor');
    await expect.poll(stored).toHaveLength(2);
    await klass.save(today(), {
      updatedAt: new Date().toISOString(),
      marks: [{ personId: klass.students[0], present: false }],
    });
    await expect(ticked(page)).toHaveCount(1);
  });

  test('a Wi-Fi login page that answers 200 leaves the save pending', async ({ server, phone }) => {
    const { page, stored } = await setUp({ server, phone });
    await page
      .context()
      .route('**/api/**', (route) =>
        route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' }),
      );
    await markAndSave(page, 'Ana Souza');
    await sees(page, 'Offline – 1 change pending');
    await page.context().unrouteAll();
    await expect.poll(stored, { timeout: 30_000 }).toEqual(['Ana Souza']);
  });

  test('while a backlog is sent the banner counts it, and a new save stays on screen', async ({
    server,
    phone,
  }) => {
    const { page, stored } = await setUp({ server, phone });
    await offline(page);
    for (let count = 1; count <= 15; count++) {
      await markAndSave(page, 'Ana Souza');
      await sees(page, new RegExp(`^Offline – ${count} changes? pending`));
      await sees(page, 'Saved on this phone');
    }
    const held = [];
    await page.route('**/api/queue', (route) => held.push(route), { times: 1 });
    await offline(page, false);
    await expect.poll(() => held).toHaveLength(1);
    await markAndSave(page, 'Ben Okafor');
    await sees(page, /16 changes/);
    await expect(ticked(page)).toHaveCount(2);
    await held[0].continue();
    await expect.poll(stored, { timeout: 60_000 }).toEqual(['Ana Souza', 'Ben Okafor']);
  });

  test('two tabs share one queue', async ({ server, phone }) => {
    const { page, klass, stored } = await setUp({ server, phone });
    await offline(page);
    const second = await page.context().newPage();
    await second.goto('/');
    await markAndSave(page, 'Ana Souza');
    await sees(second, 'Offline – 1 change pending');
    await markAndSave(second, 'Ben Okafor');
    await sees(page, 'Offline – 2 changes pending');
    await offline(page, false);
    for (const one of [page, second]) await sees(one, 'Saved and synced');
    expect([await stored(), (await klass.sheet(today())).revision]).toEqual([
      ['Ana Souza', 'Ben Okafor'],
      2,
    ]);
  });
});

test.describe('when a save cannot go through', () => {
  test('storage that refuses it says so, and the sheet stays on screen', async ({
    server,
    phone,
  }) => {
    const { page, stored } = await setUp({ server, phone });
    await page.evaluate(() => {
      window.setItem = Storage.prototype.setItem;
      Storage.prototype.setItem = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await markAndSave(page, 'Ana Souza');
    await sees(page, /^Not saved: this phone's storage refused it/);
    await expect(row(page, 'Ana Souza')).toBeChecked();
    await page.evaluate(() => void (Storage.prototype.setItem = window.setItem));
    await markAndSave(page);
    await expect.poll(stored).toEqual(['Ana Souza']);
  });

  test('a refused one is parked with its reason until the class is back; an unreadable one stays until discarded', async ({
    server,
    phone,
  }) => {
    const { page, school, klass, teacher, stored } = await setUp({ server, phone });
    const assign = (teacherMembershipIds) =>
      school.secretary.updateClass({ params: klass, body: { teacherMembershipIds } });
    await offline(page);
    await page.evaluate(
      (key) => localStorage.setItem(key, '{"format":'),
      `outbox:${teacher.user.id}:entry:0000000000:torn`,
    );
    await markAndSave(page, 'Ana Souza');
    await assign([]);
    await offline(page, false);
    await card(page, '2 changes need attention').click();
    await sees(page, /^Juniors is no longer one of your classes/);
    await expect
      .poll(() =>
        page.evaluate(() =>
          Object.keys(localStorage).filter((key) => /register|getSheet/.test(key)),
        ),
      )
      .toEqual([]);
    await assign([teacher.membership.id]);
    await expect.poll(stored).toEqual(['Ana Souza']);
    await expect.poll(() => queued(page)).toHaveLength(1);
    await button(page, 'Discard').click();
    await confirm(page, 'Discard');
    await sees(page, 'Everything is on the server');
  });

  test('one that a wrong clock dated next year is saved under the right date', async ({
    server,
    phone,
  }) => {
    const { page, stored } = await setUp({ server, phone });
    await offline(page);
    await page.clock.install({ time: Date.now() + 365 * 86_400_000 });
    await page.reload();
    await markAndSave(page, 'Ana Souza');
    await offline(page, false);
    await card(page, '1 change needs attention').click();
    await button(page, 'Save under this date').click();
    await sees(page, 'Everything is on the server');
    expect(await stored()).toEqual(['Ana Souza']);
  });

  test('a 401 or a sign-out keeps it for its own account, and no other sends it', async ({
    server,
    phone,
  }) => {
    const { page, school, teacher, stored } = await setUp({ server, phone });
    await offline(page);
    await markAndSave(page, 'Ana Souza');
    await teacher.signOut();
    await offline(page, false);
    await sees(page, 'Sign-in failed, try again');
    await expect
      .poll(() =>
        page.evaluate(() =>
          Object.entries(localStorage)
            .filter(([key]) => !key.includes(':entry:'))
            .join(),
        ),
      )
      .not.toContain('Okafor');

    await throughSignIn(page, school.secretary.user.email);
    await tab(page, 'More').click();
    await card(page, 'Profile').click();
    await card(page, 'Sign out').click();
    expect([await stored(), (await queued(page)).length]).toEqual([[], 1]);

    await page.context().route('**/api/queue', (route) => route.abort());
    await throughSignIn(page, teacher.user.email);
    await expect(page.getByRole('main')).toContainText('1 change pending');
    await page.goto('/profile');
    await card(page, 'Sign out').click();
    await sees(page, '1 change has not synced');
    await confirm(page, 'Sign out');
    await page.context().unrouteAll();
    await throughSignIn(page, teacher.user.email);
    await expect.poll(stored).toEqual(['Ana Souza']);
  });
});
