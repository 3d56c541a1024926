import { phaseOf, type Agenda, type Day } from '@sunday-school/core';

export interface AgendaNow {
  /** One for each class that has one. */
  nextLessons: Agenda['lessons'];
  /** Those not yet answered. */
  openTests: Agenda['tests'];
  unseenAnnouncements: number;
  /** When a test next opens or closes; Infinity if none will. */
  changesAt: number;
}

/** What an agenda, which may be days old, says of this moment. */
export function agendaAt(agenda: Agenda | undefined, today: Day, now: number): AgendaNow {
  const { lessons = [], tests = [], unseenAnnouncements = 0 } = agenda ?? {};
  const coming = lessons.filter(({ date }) => date >= today);
  const timed = tests.map((test) => ({
    test,
    status: 'published' as const,
    opensAt: Date.parse(test.opensAt),
    closesAt: Date.parse(test.closesAt),
  }));
  const changes = timed.flatMap(({ opensAt, closesAt }) => [opensAt, closesAt + 1]);
  return {
    nextLessons: coming.filter(
      (lesson) => lesson === coming.find(({ classId }) => classId === lesson.classId),
    ),
    openTests: timed.filter((times) => phaseOf(times, now) === 'open').map(({ test }) => test),
    unseenAnnouncements,
    changesAt: Math.min(...changes.filter((time) => time > now)),
  };
}
