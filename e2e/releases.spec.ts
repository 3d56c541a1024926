import { readFixture, RELEASES } from '../server/test/support/releases';
import { expect, test } from './support/fixtures';
import { field, sees, sheetPath } from './support/screen';
import { ticked } from './support/sheet';

// The fixture of 0.1.0 holds its queue alone. `arrival.spec.ts` opens its sign-in and its draft.
for (const release of RELEASES.filter((one) => one !== '0.1.0')) {
  test(`a phone of ${release} opens offline with its sign-in, classes, queue and drafts`, async ({
    server,
    phone,
  }) => {
    const { classId: id, storage } = JSON.parse(readFixture(release, 'phone.json'));
    const origin = JSON.parse(storage.session).server;
    const stored = Object.fromEntries(
      Object.entries(storage).map(([key, value]) => [
        key,
        JSON.parse(value.replaceAll(origin, server.origin)),
      ]),
    );
    const page = await phone(undefined, 'about:blank', { stored, serviceWorkers: 'block' });
    await page.clock.setSystemTime('2027-03-08T12:00:00Z');
    await page.route('**/api/**', (route) => route.abort());

    await page.goto(sheetPath({ id }, '2027-02-28'));
    await expect(ticked(page)).toHaveText([/Ben/, /Eva/]);
    await page.goto(sheetPath({ id }, '2027-02-07'));
    await expect(ticked(page)).toHaveText([/Ana/]);
    await page.goto(`/classes/${id}?tab=observations`);
    await sees(page, 'Written offline');
    await page.goto(`/classes/${id}/observe`);
    await expect(field(page, 'Observation')).toHaveValue('Half written');
  });
}
