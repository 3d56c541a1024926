import { TRANSLATIONS } from '../text/translations';

export interface LessonTitle {
  index: number;
  title: string;
}

const AFTER_NUMBER = /^( ?[-–—.:] |$)/;

/** A stored title without the "Lesson 3" that it may start with, in its author's language. */
export function ownTitleOf({ index, title }: LessonTitle): string {
  const numbers = Object.values(TRANSLATIONS).map(({ term }) =>
    term.lesson.replace('{{number}}', String(index)),
  );
  const number = numbers.find((one) => title.startsWith(one));
  const rest = title.slice(number?.length);
  return number && AFTER_NUMBER.test(rest) ? rest.replace(AFTER_NUMBER, '') : title;
}

/** The lessons that have a title of their own. */
export const titlesOf = (lessons: readonly LessonTitle[]): LessonTitle[] =>
  lessons.filter(ownTitleOf).map((lesson) => ({ index: lesson.index, title: ownTitleOf(lesson) }));

/** "Lesson 3" or "Lesson 3: Pentecost", in the reader's language. */
export function wordLesson(
  lesson: LessonTitle,
  say: (key: 'term.lesson', values: { number: number }) => string,
): string {
  const [number, title] = [say('term.lesson', { number: lesson.index }), ownTitleOf(lesson)];
  return title ? `${number}: ${title}` : number;
}
