import { addDays } from '@sunday-school/core';

const FIGURES = ['visitors', 'bibles', 'offeringCents'];

/**
 * The rules of the roll, kept the slow way in plain lists. It is told what users did, and shares no
 * code and no stored row with the server.
 */
export function paperSchool() {
  /** `{klass, person, since, until}`, with `made`, `ended` and `sheet` where they apply. */
  let terms = [];
  const sheets = new Map();
  const moves = [];
  const at = (klass, date) => sheets.get(`${klass} ${date}`);
  const live = () => [...sheets.values()].filter((sheet) => !sheet.deletedAt);
  const termsOf = (klass, person) =>
    terms.filter((term) => term.klass === klass && term.person === person);
  const isStudent = (klass, person) => termsOf(klass, person).length > 0;
  const isFigure = (item) => FIGURES.includes(item);
  const earlier = (a, b) => (a === null || b === null ? (a ?? b) : Math.min(a, b));

  function blank(klass, date) {
    const sheet = { klass, date, values: new Map(), takenAt: null, away: [] };
    sheets.set(`${klass} ${date}`, sheet);
    return sheet;
  }

  function set(sheet, item, claim) {
    if (!isFigure(item) && !isStudent(sheet.klass, item)) return;
    if (claim.at >= (sheet.values.get(item)?.at ?? 0)) sheet.values.set(item, claim);
  }

  function end(term, last, today, now) {
    if (now === undefined && term.ended?.kept > last) term.ended.kept = last;
    if (term.until <= last) return;
    term.ended = now && { at: now, kept: [term.until, addDays(today, 1)].sort()[0] };
    term.until = last;
  }

  /** A default enrolment does not wake an absent mark that had stopped counting. */
  function add(term) {
    const { klass, person, since, made } = term;
    for (const sheet of made ? sheets.values() : []) {
      if (sheet.away.some((one) => one.person === person)) continue;
      if (sheet.klass !== klass || sheet.date < since || sheet === term.sheet) continue;
      if (
        sheet.values.get(person)?.value === 0 &&
        !termsOf(klass, person).some((one) => counts(one, sheet))
      )
        sheet.values.delete(person);
    }
    terms.push(term);
  }

  function join(sheet, person, now) {
    add({ klass: sheet.klass, person, since: sheet.date, until: '9', made: now, sheet });
  }

  /** Gives the terms that came with the sheet, and takes away those that no other sheet needs. */
  function leave(sheet) {
    const tied = terms.filter((term) => term.sheet === sheet);
    const only = (person) => termsOf(sheet.klass, person).every((term) => tied.includes(term));
    const heirs = tied.map(({ person }) =>
      live()
        .filter((other) => other !== sheet && other.klass === sheet.klass)
        .filter((other) => other.values.has(person) && (other.date > sheet.date || only(person)))
        .sort((a, b) => a.date.localeCompare(b.date))
        .at(0),
    );
    tied.forEach((term, index) => (term.sheet = heirs[index]));
    sheet.away = tied.filter((term) => !term.sheet);
    terms = terms.filter((term) => !sheet.away.includes(term));
    return tied;
  }

  function comeBack(sheet, now) {
    for (const term of sheet.away) add({ ...term, made: now, sheet });
    for (const item of sheet.values.keys()) {
      if (!isFigure(item) && !isStudent(sheet.klass, item)) join(sheet, item, now);
    }
    Object.assign(sheet, { away: [], deletedAt: undefined });
  }

  function counts(term, sheet) {
    const last = sheet.takenAt < term.ended?.at ? term.ended.kept : term.until;
    const isLater = term.made > sheet.takenAt && !sheet.values.has(term.person);
    return term.since <= sheet.date && sheet.date <= last && !isLater;
  }

  return {
    isStudent,
    live,
    enrol(klass, person, { since, until = '9' }, today, now) {
      const start = live().some((sheet) => sheet.klass === klass) ? today : '0';
      add({ klass, person, since: since ?? start, until, made: since ? undefined : now });
    },
    addStudent: (klass, person, since, now) => add({ klass, person, since, until: '9', made: now }),
    movePerson(from, to, person, date, today, now) {
      const made = date ? undefined : now;
      for (const term of termsOf(from, person)) end(term, addDays(date ?? today, -1), today, made);
      add({ klass: to, person, since: date ?? today, until: '9', made });
    },
    archive(person, today, now) {
      for (const term of terms) {
        if (term.person !== person || term.until < today || term.until < term.since) continue;
        term.pausedUntil = term.until;
        end(term, addDays(today, -1), today, now);
      }
    },
    restore(person, today, now) {
      for (const term of terms.filter((one) => one.person === person && one.pausedUntil)) {
        const since = [term.since, today].sort()[1];
        add({ klass: term.klass, person, since, until: term.pausedUntil, made: now });
        delete term.pausedUntil;
      }
    },
    merge(gone, survivor) {
      for (const term of terms) if (term.person === gone) term.person = survivor;
      for (const { values } of sheets.values()) {
        const [best] = [values.get(gone), values.get(survivor)]
          .filter(Boolean)
          .sort((a, b) => b.value - a.value || b.at - a.at);
        values.delete(gone);
        if (best) values.set(survivor, best);
      }
    },
    save(klass, date, { marks = [], newcomer, figuresOnly, ...figures }, madeAt, now) {
      let following = false;
      for (const { from, to, at: movedAt } of moves) {
        if (from.klass !== klass || from.date !== date || madeAt > movedAt) continue;
        const isTheirs = marks.some(({ personId }) => isStudent(to.klass, personId));
        if (!following && to.klass !== klass && marks.length > 0 && !isTheirs) continue;
        ({ klass, date } = to);
        following = true;
      }
      let sheet = at(klass, date);
      if (!sheet || madeAt > sheet.deletedAt) sheet = blank(klass, date);
      if (sheet.deletedAt) comeBack(sheet, now);
      if (newcomer) join(sheet, newcomer, now);
      for (const { personId, present } of marks)
        set(sheet, personId, { value: Number(present), at: madeAt });
      for (const [figure, value] of Object.entries(figures))
        set(sheet, figure, { value, at: madeAt });
      if (!figuresOnly) sheet.takenAt = earlier(sheet.takenAt, madeAt);
    },
    deleteSheet(klass, date, now) {
      const sheet = at(klass, date);
      if (sheet.deletedAt) return;
      sheet.deletedAt = now;
      leave(sheet);
    },
    restoreSheet(klass, date, now) {
      if (at(klass, date).deletedAt) comeBack(at(klass, date), now);
    },
    moveSheet(from, to, now) {
      const source = at(from.klass, from.date);
      if (!source) return;
      sheets.delete(`${from.klass} ${from.date}`);
      const there = at(to.klass, to.date);
      const target = there && !there.deletedAt ? there : blank(to.klass, to.date);
      if (from.klass === to.klass) {
        for (const term of terms.filter((one) => one.sheet === source)) {
          Object.assign(term, { since: [term.since, to.date].sort()[1], sheet: target });
          join(target, term.person, now);
        }
      } else for (const { person } of leave(source)) join(target, person, now);
      for (const [item, claim] of source.values) set(target, item, claim);
      target.takenAt = earlier(target.takenAt, source.takenAt);
      moves.push({ from, to, at: now });
    },
    /** `{klass, person}` for each enrolment that covers a day from `from` to `to`. */
    enrolled: (from, to = from) =>
      terms
        .filter(({ since, until }) => since <= to && from <= until && since <= until)
        .map(({ klass, person }) => ({ klass, person })),
    /** `{klass, date, taken}` and the figures of each sheet that is not deleted. */
    sheets: () =>
      live().map(({ klass, date, takenAt, values }) => ({
        klass,
        date,
        taken: takenAt !== null,
        ...Object.fromEntries(FIGURES.map((figure) => [figure, values.get(figure)?.value ?? 0])),
      })),
    /** One line for each person on each roll. */
    lines: () =>
      live()
        .filter((sheet) => sheet.takenAt !== null)
        .flatMap((sheet) =>
          [...new Set(terms.map(({ person }) => person))].flatMap((person) => {
            const present = sheet.values.get(person)?.value === 1;
            const isOn = termsOf(sheet.klass, person).some(
              (term) => present || counts(term, sheet),
            );
            return isOn ? [{ klass: sheet.klass, date: sheet.date, person, present }] : [];
          }),
        ),
  };
}
