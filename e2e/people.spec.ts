import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  dialog,
  field,
  row,
  sees,
  tab,
  text,
  today,
} from './support/screen';

const SMALL = { viewport: { width: 360, height: 640 } };

test('two people are merged after a preview, and the survivor is archived and restored', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Ana Sousa', 'Ana Souza']);
  await klass.mark(today(), [klass.students[0]]);
  const page = await phone(school.secretary, '/people');
  await card(page, 'Ana Sousa').click();
  await card(page, 'Merge into another person').click();
  await chip(page, /Ana Souza/).click();
  await sees(page, '1 present mark moves');
  await confirm(page, 'Merge');
  await expect(page.getByRole('heading', { name: 'Ana Souza' })).toBeVisible();
  await sees(page, '1 of 1 present');
  await card(page, 'Archive').click();
  await confirm(page, 'Archive');
  await button(page, 'Back').click();
  await chip(page, 'Archived').click();
  await card(page, /Ana Souza/).click();
  await card(page, 'Restore').click();
  await expect(card(page, 'Archive')).toBeVisible();
});

test('data is deleted from Waiting, and with the school by its only member', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  for (const [user, path, confirmations] of [
    [await school.apply('Ana'), '/', ['Delete my data']],
    [school.secretary, '/profile', ['Delete my data', 'Erase the school too']],
  ]) {
    const page = await phone(user, path);
    await card(page, 'Request data deletion').click();
    for (const label of confirmations) await confirm(page, label);
    await sees(page, 'Your data was deleted');
    await expect(button(page, 'Sign in')).toBeVisible();
    expect((await user.try('getMe')).status).toBe(401);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.user.id);
  }
});

test('a member asks for their details to go, and the secretary is told and erases them', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const member = await school.admit('Ana Souza', 'student');
  await member.endMembership({ params: member.membership });
  const office = await phone(school.secretary, '/', SMALL);
  await tab(office, /More/).click();

  const page = await phone(member, '/', SMALL);
  await card(page, 'Request data deletion').click();
  const choice = row(page, /Erase my name.*Central Church/);
  await expect(choice).not.toBeChecked();
  await choice.click();
  await expect(text(page, /erased after 7 days/)).toBeInViewport({ ratio: 0.95 });
  await confirm(page, 'Delete my data');
  await sees(page, 'Your data was deleted');

  await expect(tab(office, /More/)).toContainText('1');
  await card(office, /asked to erase the details of Ana Souza/).click();
  await sees(office, /They will be erased on/);
  await button(office, 'Erase now').click();
  await confirm(office, 'Erase their details');
  await sees(office, /were erased for good/);
  await expect(card(office, /Restore|Edit person|Merge/)).toHaveCount(0);
  await button(office, 'Back').click();
  await expect(card(office, /asked to erase/)).toBeHidden();
});

test('an applicant whom no school lists is not asked about a record', async ({ server, phone }) => {
  const page = await phone(await (await server.school()).apply('Ana'), '/', SMALL);
  await card(page, 'Request data deletion').click();
  await expect(dialog(page)).toContainText('Delete your data?');
  await expect(row(page, /Erase my name/)).toBeHidden();
});

test('a merge lets the secretary choose a phone, and asks before calling off an erasure', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const gone = await school.addPerson('Ana Sousa', { phone: '111', birthDate: '1990-01-02' });
  const kept = await school.addPerson('Ana Souza', { phone: '222', birthDate: '1990-02-01' });
  const member = await school.admit('Ana', 'student', { personId: gone.id });
  await member.requestDeletion({ body: { erasePerson: true } });
  const page = await phone(school.secretary, `/people/${gone.id}/merge`, SMALL);
  await chip(page, /Ana Souza/).click();
  await sees(page, /The erasure of Ana Sousa was asked for/);
  await expect(chip(page, /^\W*Feb 1, 1990/)).toBeChecked();
  await chip(dialog(page), /^\W*111$/).click();
  await confirm(page, 'Merge');
  await sees(page, /Going on keeps them/);
  await confirm(page, 'Merge and keep');
  await expect
    .poll(() => school.secretary.getPerson({ params: gone }))
    .toMatchObject({ id: kept.id, phone: '111', birthDate: '1990-02-01', eraseAt: null });
});

test('People shows classes as they change, who has none, and an archived match', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const juniors = await school.addClass('Juniors', ['Ana Lima']);
  await school.addClass('Choir', ['Cid Reis']);
  const ben = await school.addPerson('Ben Dias');
  await school.addPerson('Zoe Prado', { archived: true });
  const page = await phone(school.secretary, '/people', SMALL);
  await expect(card(page, /Ana Lima/)).toContainText('Juniors');
  await chip(page, 'In no class').click();
  await expect(card(page, /Ana Lima/)).toBeHidden();
  await expect(card(page, /Ben Dias/)).toBeVisible();
  await juniors.enrol([ben.id]);
  await expect(card(page, /Ben Dias/)).toBeHidden();
  await chip(page, 'All').click();
  await field(page, 'Search people').fill('zoe');
  await card(page, 'Archived: Zoe Prado').click();
  await expect(card(page, 'Restore')).toBeVisible();

  const teacher = await school.admit('Tom', 'teacher', { classIds: [juniors.id] });
  const theirs = await phone(teacher, '/people', SMALL);
  await chip(theirs, 'Not in my classes').click();
  await expect(card(theirs, /Ana Lima/)).toBeHidden();
  await expect(card(theirs, /Cid Reis/)).not.toContainText('Choir');
});
