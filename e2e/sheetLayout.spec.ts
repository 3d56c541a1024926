import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  daysAgo,
  dialog,
  field,
  row,
  sees,
  sheetPath,
  today,
} from './support/screen';
import {
  markAndSave,
  namesInView,
  offline,
  photograph,
  setUp,
  smallTargets,
  ticked,
} from './support/sheet';

const CROWD = ['Ana', 'Bia', 'Cai', 'Dov', 'Eva', 'Flor'].flatMap((first) =>
  ['Albuquerque', 'da Conceição', 'Okafor'].map((last) => `${first} ${last}`),
);

const SAFARI =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.5 Mobile/15E148 Safari/604.1';

const LOOKS = { 'en-US': 'light', 'pt-BR': 'dark' };

for (const [locale, colorScheme] of Object.entries(LOOKS)) {
  for (const frame of ['tab', 'pushed']) {
    test(`7 names are in view on opening, and 6 with every notice: ${locale}, ${frame}`, async ({
      server,
      phone,
    }) => {
      const { page, klass, school, teacher } = await setUp(
        { server, phone },
        {
          names: CROWD,
          options: { locale, colorScheme, userAgent: SAFARI },
          async arrange({ klass }) {
            for (const days of [21, 14, 7])
              await klass.mark(daysAgo(days), klass.students.slice(2));
          },
        },
      );
      const open = (date) => page.goto(frame === 'tab' && !date ? '/' : sheetPath(klass, date));
      async function fits(names, state) {
        await expect.poll(() => namesInView(page)).toBeGreaterThanOrEqual(names);
        expect(await smallTargets(page)).toEqual([]);
        await photograph(page, `${locale}-${frame}-${state}`);
      }
      await open();
      await fits(7, 'opening');
      for (const label of [/^Visit/, /^B.bl/, /^Of+er/, /Find a student|Buscar aluno/])
        await expect(field(page, label)).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('radio')).toHaveText([/^\D+18$/, /^\D+$/, /^\D+$/]);

      await page.evaluate(() => localStorage.setItem('preferences', '{"offersInstall":true}'));
      await school.secretary.createUnit({
        body: { classId: klass.id, title: 'The parables', startDate: today(), lessonCount: 2 },
      });
      for (const by of [teacher, school.secretary])
        await klass.save(today(), { baseRevision: 0, bibles: by === teacher ? 3 : 4 }, by);
      await open();
      await sees(page, /disagreed|divergência/);
      await fits(6, 'online');

      await offline(page);
      await open(daysAgo(7));
      await markAndSave(page, CROWD[0]);
      await sees(page, /Saved on this phone|Salva neste celular/);
      await row(page, CROWD[1]).click();
      await open();
      await sees(page, /^Offline – 1 /);
      const place = await row(page, CROWD[3]).boundingBox();
      await button(page, /All present|Todos presentes/).click();
      await sees(page, /Undo|Desfazer/);
      await fits(6, 'notices');
      expect(await row(page, CROWD[3]).boundingBox()).toEqual(place);
      await button(page, /notices$|alertas$/).click();
      for (const notice of [
        /erase what waits|apagar o que/,
        /disagreed|divergência/,
        /(Lesson|Lição) 1/,
        /not saved yet|não salva/,
      ])
        await expect(dialog(page)).toContainText(notice);
      await photograph(page, `${locale}-${frame}-opened`);
    });
  }
}

test('no row moves when a notice goes at the end of the list, or a colleague adds a student', async ({
  server,
  phone,
}) => {
  const { page, klass, school } = await setUp({ server, phone }, { names: CROWD });
  await offline(page);
  await markAndSave(page, CROWD[0]);
  await sees(page, 'Offline – 1 change pending');
  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(button(page, 'Clear')).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  const place = await row(page, CROWD.at(-1)).boundingBox();
  await offline(page, false);
  await sees(page, 'Saved and synced');
  await expect(page.getByText(/Offline|Sending/)).toBeHidden();
  await klass.enrol([(await school.addPerson('Abel First')).id], { since: daysAgo(1) });
  await expect(page.getByRole('checkbox').last()).toHaveAccessibleName('Abel First');
  expect(await row(page, CROWD.at(-1)).boundingBox()).toEqual(place);
});

test('a filter shows everyone whom its chip counts', async ({ server, phone }) => {
  const { page, klass } = await setUp({ server, phone });
  await chip(page, 'Present').click();
  await sees(page, 'Nobody under this filter');
  await klass.mark(today(), [klass.students[2]]);
  await expect(row(page, 'Cai Tran')).toBeChecked();
  await button(page, 'All present').click();
  await expect(chip(page, 'Present 4')).toBeChecked();
  await expect(ticked(page)).toHaveText([/Cai/, /Ana/, /Ben/, /João/]);
  await card(page, 'Undo').click();
  await button(page, 'Clear').click();
  await button(page, 'Discard unsaved changes').click();
  await confirm(page, 'Discard');
  await expect(ticked(page)).toHaveText([/Cai/]);
});

test('Enter marks a name that is typed or begun, and never one that is only near', async ({
  server,
  phone,
}) => {
  const { page } = await setUp({ server, phone }, { names: ['Gabriel Lima', 'Ruth Okafor'] });
  const search = field(page, 'Find a student');
  await search.fill('Gabriela');
  await expect(row(page, 'Gabriel Lima')).toBeVisible();
  await search.press('Enter');
  await expect(search).toHaveValue('Gabriela');
  await search.fill('ru');
  await search.press('Enter');
  await expect(ticked(page)).toHaveText([/Ruth/]);
  await expect(row(page, 'Gabriel Lima')).not.toBeChecked();
});

test('the search puts the right name first, however it is typed', async ({ server, phone }) => {
  const sought = {
    'Ana Lima': ['ana'],
    'João da Conceição': ['joao conceicao', 'conceicao joao', 'concei', 'joao concecao'],
    王小明: ['小明'],
    'Anne-Marie Roy': ['annemarie'],
    'Robert Reed': ['Bob Reed'],
    'Thiago Dias': ['Tiago'],
  };
  const names = [...Object.keys(sought), 'Mariana Reis', 'Sebastião Luz'];
  const { page } = await setUp({ server, phone }, { names });
  for (const [name, spellings] of Object.entries(sought)) {
    for (const typed of spellings) {
      await field(page, 'Find a student').fill(typed);
      await expect(button(page, `Add "${typed}" to the class`)).toBeVisible();
      await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(name);
    }
  }
});
