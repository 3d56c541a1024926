import { button, sees } from '../../support/screen';
import { leaves, named } from './steps';

export const IMPORT_ROWS = [
  {
    name: 'Import people',
    file: ['index.tsx', 'ImportPreview.tsx', 'useReview.ts'].map(
      (name) => `screens/ImportPeople/${name}`,
    ),
    route: 'reviewImport',
    path: () => '/import-people',
    async fill(screen) {
      await screen.getByRole('textbox').fill('Name\nEva Reis');
      await button(screen, 'Preview').click();
      await button(screen, 'Continue').click();
      await sees(screen, 'Eva Reis');
    },
    leave: 'Back',
    control: named(/^Import:/),
    stored: async ({ secretary }) =>
      (await secretary.listPeople({ query: { hasAccount: 'false' } })).items.map(
        ({ fullName }) => fullName,
      ),
    saved: ['Eva Reis'],
    ends: leaves('Preview'),
    colleague: {
      acts: ({ addPerson }) => addPerson('Eva Reis'),
      says: /changed after this preview/,
    },
  },
];
