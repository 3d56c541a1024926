import { termPhrases } from '../text/phrases';

export interface LessonTitle {
  index: number;
  title: string;
}

/** Empty where the stored title is only the lesson's number, in its author's language. */
export function ownTitleOf({ index, title }: LessonTitle): string {
  const defaults = termPhrases.lesson.map((text) => text.replace('{{number}}', String(index)));
  return defaults.includes(title) ? '' : title;
}

/** The lessons that have a title of their own. */
export const titlesOf = (lessons: readonly LessonTitle[]): LessonTitle[] =>
  lessons.filter(ownTitleOf).map(({ index, title }) => ({ index, title }));

/** "Lesson 3" or "Lesson 3: Pentecost", in the reader's language. */
export function wordLesson(
  lesson: LessonTitle,
  say: (key: 'term.lesson', values: { number: number }) => string,
): string {
  const [number, title] = [say('term.lesson', { number: lesson.index }), ownTitleOf(lesson)];
  return title ? `${number}: ${title}` : number;
}
