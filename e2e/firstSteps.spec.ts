import { expect, test } from './support/fixtures';
import { button, card, sees, text, today } from './support/screen';

test("a new school's dashboard leads through import, classes and invitation, and then stops", async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const page = await phone(school.secretary);
  const invitation = card(page, /Invite your teachers/);
  await expect(invitation).toContainText(school.joinCode);
  await expect(invitation).toBeInViewport({ ratio: 1 });
  await card(page, /Import your people/).click();
  await expect(page).toHaveURL(/import-people/);
  await button(page, 'Back').click();

  await school.addPerson('Ana Souza');
  await expect(card(page, /Import your people/)).toContainText('Done');
  await expect(card(page, /Add your classes/)).not.toContainText('Done');
  await school.addClass('Juniors');
  await expect(card(page, /Add your classes/)).toContainText('Done');
  await school.apply('Tom Teacher', 'teacher');
  await expect(text(page, 'Set up your school')).toBeHidden();
});

test('a secretary who works alone is done with the steps at her first roll', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const juniors = await school.addClass('Juniors', ['Ana Souza']);
  const page = await phone(school.secretary);
  await sees(page, 'Set up your school');
  await juniors.mark(today(), juniors.students);
  await expect(text(page, 'Set up your school')).toBeHidden();
});
