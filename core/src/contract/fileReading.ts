import { z } from 'zod';

/** What a column of a people file can be read as. */
export const COLUMN_KINDS = [
  'unread',
  'fullName',
  'firstName',
  'middleName',
  'lastName',
  'suffix',
  'birthDate',
  'birthDay',
  'birthMonth',
  'birthYear',
  'phone',
  'class',
  'status',
  'id',
] as const;
export type ColumnKind = (typeof COLUMN_KINDS)[number];

const columnKind = z.enum(COLUMN_KINDS);

/** How one tab was read. A CSV or a pasted table is one tab without a name. */
export const tabReading = z.object({
  name: z.string(),
  isRead: z.boolean(),
  /** How many people's rows it holds, or would hold if it were read. */
  rowCount: z.int(),
  /** The line that was read as the header, if any was. */
  headerLine: z.int().nullable(),
  columns: z.array(
    z.object({ header: z.string(), samples: z.array(z.string()), kind: columnKind }),
  ),
  /** What is doubtful about the columns, in words, until the user has said what each holds. */
  question: z.string().nullable(),
  /** Whether the tab's name is taken as the class of its people. */
  nameIsClass: z.boolean(),
  /** Rows that look like the heading of a group, and what each is read as. */
  headings: z.array(
    z.object({ line: z.int(), text: z.string(), readAs: z.enum(['class', 'person', 'unread']) }),
  ),
});
export type TabReading = z.output<typeof tabReading>;

/** What the user said of a tab. What is left out is guessed. */
export const tabChoice = z
  .object({
    isRead: z.boolean(),
    headerLine: z.int().positive().nullable(),
    columns: z.array(columnKind),
    nameIsClass: z.boolean(),
    /** By line. */
    headings: z.record(z.string(), tabReading.shape.headings.element.shape.readAs),
  })
  .partial();
export type TabChoice = z.output<typeof tabChoice>;
