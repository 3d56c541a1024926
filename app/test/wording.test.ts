import { i18n, translate } from '../src/i18n';
import { showDay, showMoment, showPeriod } from '../src/utils/dates';
import { showCurrency } from '../src/utils/wording';

test.each([
  ['pt', 'BRL', 'R$'],
  ['pt', 'USD', 'US$'],
  ['en', 'USD', '$'],
  ['en', 'JPY', '¥'],
  ['en', 'KES', 'KES'],
])('in %s, %s is written %s', async (language, currency, sign) => {
  await i18n.changeLanguage(language);
  expect(showCurrency(currency)).toBe(sign);
});

test.each([
  ['en', ['Sat, Apr 4', 'Apr – Jun 2026', 'Apr 4, 2026, 9:30\u00a0AM']],
  ['pt', ['sáb, 04/04', '2º trimestre de 2026', '04/04/2026 às 09:30']],
])('a day, a quarter and a moment in %s', async (language, texts) => {
  await i18n.changeLanguage(language);
  expect([
    showDay('2026-04-04', 'weekday'),
    showPeriod({ from: '2026-04-01', to: '2026-06-30' }),
    showMoment(new Date(2026, 3, 4, 9, 30).getTime()),
  ]).toEqual(texts);
});

test('in Portuguese only one is singular', async () => {
  await i18n.changeLanguage('pt');
  const counted = [0, 1, 2].map((count) => translate('class.studentCount', { count }));
  expect(counted).toEqual(['0 alunos', '1 aluno', '2 alunos']);
});

test.each([
  ['en', ['1 absence', '2 absences in a row']],
  ['pt', ['1 falta', '2 faltas seguidas']],
])('one absence is not a run in %s', async (language, texts) => {
  await i18n.changeLanguage(language);
  expect([1, 2].map((count) => translate('sheet.absencesInARow', { count }))).toEqual(texts);
});
