import { presentIn } from '../../server/test/support/school';
import { button, confirm, field, readyForOffline, row, today } from './screen';

export const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
export const NAMES = ['Ana Souza', 'Ben Okafor', 'Cai Tran', 'João da Conceição'];

/** A class with its one teacher, whose small phone is on today's sheet and ready to go offline. */
export async function setUp(
  { server, phone },
  { details, dates, options, names = NAMES, arrange } = {},
) {
  const school = await server.school(details);
  const klass = await school.addClass('Juniors', names, dates);
  const teacher = await school.admit('Tom Teacher', 'teacher', { classIds: [klass.id] });
  const more = await arrange?.({ school, klass, teacher });
  const page = await phone(teacher, '/', { ...SMALL_PHONE, ...options });
  await readyForOffline(page, klass);
  const stored = async (date = today()) => presentIn(await klass.sheet(date));
  return { ...more, school, klass, teacher, page, stored };
}

export const offline = (page, is = true) => page.context().setOffline(is);
export const ticked = (page) => page.getByRole('checkbox', { checked: true });

export async function markAndSave(page, ...names) {
  for (const name of names) await row(page, name).click();
  await button(page, /^(Save|Salvar)$/).click();
}

/** How many rows are in view from edge to edge, with nothing over them. */
export const namesInView = (page) =>
  page.getByRole('checkbox').evaluateAll(
    (rows) =>
      rows.filter((one) => {
        const { top, bottom, left, width } = one.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) =>
          one.contains(document.elementFromPoint(left + width / 2, y)),
        );
      }).length,
  );

/** The controls that are too small for a thumb. */
export const smallTargets = (page) =>
  page
    .getByRole('main')
    .locator('button, input, [role=checkbox], [role=radio]')
    .evaluateAll((controls) =>
      controls
        .filter((one) => one.checkVisibility() && Math.min(one.offsetWidth, one.offsetHeight) < 44)
        .map((one) => one.ariaLabel ?? one.textContent),
    );

/** Keeps a picture where SCREENSHOTS names a folder. */
export const photograph = (page, name) =>
  process.env.SCREENSHOTS &&
  page.screenshot({ path: `${process.env.SCREENSHOTS}/sheet/${name}.png`, animations: 'disabled' });

export async function addNewcomer(page, name) {
  await field(page, 'Find a student').fill(name);
  await button(page, `Add "${name}" to the class`).click();
  await confirm(page, 'Add as a new person');
}
