import { expect, test } from './support/fixtures';
import { button, confirm, dialog, field } from './support/screen';

test('a question covers a form dialog, which keeps its typing, caret and focus', async ({
  server,
  phone,
}) => {
  const page = await phone((await server.school()).secretary, '/finance');
  const opener = button(page, 'Add entry').first();
  await opener.click();
  await expect(dialog(page)).toHaveAccessibleName('Add entry');
  const note = field(page, 'Note (optional)');
  await note.fill('Chairs');
  await page.keyboard.press('Home');
  await page.keyboard.type('Ten new ');
  await expect(note).toHaveValue('Ten new Chairs');

  await page.keyboard.press('Escape');
  await expect(dialog(page)).toHaveAccessibleName('Discard your changes?');
  await expect(dialog(page).getByRole('button')).toHaveText(['Cancel', 'Discard']);
  await page.keyboard.press('Tab');
  await expect(button(page, 'Cancel')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(dialog(page)).toHaveAccessibleName('Add entry');
  await expect(note).toBeFocused();
  await page.keyboard.type('red ');
  await expect(note).toHaveValue('Ten new red Chairs');
  await field(page, 'Date').pressSequentially('03152020');
  await expect(field(page, 'Date')).toHaveValue('2020-03-15');

  await confirm(page, 'Cancel');
  await confirm(page, 'Discard');
  await expect(dialog(page)).toHaveCount(0);
  await expect(opener).toBeFocused();
});
