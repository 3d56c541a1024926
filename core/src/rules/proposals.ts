import {
  isCloseMatch,
  isSameName,
  likeliestIn,
  type Candidate,
  type Match,
  type MatchReason,
  type Sought,
} from './matching';
import { indexNames, type NameIndex } from './nameIndex';
import { fold } from './names';
import { isMinor, keyWords, nameWords } from './nameWords';

/** What is put up for the secretary to confirm: a listed person, a new one, or nothing. */
export type Proposal<Listed> = Listed | 'new' | undefined;

/** Whether two entries may be one person. A near name with another birth date is a relative's. */
export const mayBeSame = (reasons: readonly MatchReason[]): boolean =>
  isSameName(reasons) || (isCloseMatch(reasons) && !reasons.includes('otherBirthDate'));

/** "Silva, Ana Lima" is Ana Lima Silva. Ana Silva Lima is somebody else. */
function isSurnameFirst(typed: string, nameKey: string): boolean {
  const line = (words: string[]): string => words.filter((word) => !isMinor(word)).join(' ');
  const stored = line(keyWords(nameKey));
  return ` ${stored} ${stored} `.includes(` ${line(nameWords(typed))} `);
}

/** The proposal for a request if no other were waiting. */
function proposeAlone<Listed extends Candidate>(
  request: Sought,
  people: NameIndex<Listed>,
): Proposal<Listed> {
  const matches = likeliestIn(people, request, Infinity);
  // Even a loose match may be the applicant under a maiden name, unless born on another day.
  const isOther = ({ reasons }: Match<Listed>): boolean =>
    !isCloseMatch(reasons) && reasons.includes('otherBirthDate');
  if (matches.every(isOther)) return 'new';
  const given = (some: Match<Listed>[], reason: MatchReason): Match<Listed>[] =>
    some.filter(({ reasons }) => reasons.includes(reason));
  const inOrder = given(matches, 'sameName');
  const turned = given(matches, 'otherOrder').filter(({ candidate }) =>
    isSurnameFirst(request.name, candidate.nameKey),
  );
  const bornThen = given([...inOrder, ...turned], 'sameBirthDate');
  const [only, namesake] = [bornThen, inOrder, turned].find(({ length }) => length > 0) ?? [];
  return namesake || only?.reasons.includes('otherBirthDate') ? undefined : only?.candidate;
}

/** The other waiting requests that may be from the same person, in their order. */
export function alikeRequests<Request extends Sought>(
  request: Request,
  waiting: readonly Request[],
): { request: Request; reasons: MatchReason[] }[] {
  const indexOf = (some: readonly Request[]): NameIndex<Candidate & { one: Request }> =>
    indexNames(
      some.map((one) => ({ one, nameKey: fold(one.name), birthDate: one.birthDate ?? null })),
      ({ nameKey }) => nameKey,
    );
  const own = indexOf([request]);
  const found = new Map(
    likeliestIn(indexOf(waiting), request, Infinity).map((match) => [match.candidate.one, match]),
  );
  // A short name finds a long one more readily than the other way round, so both ways are tried.
  return waiting.flatMap((other) => {
    const match = [found.get(other), ...likeliestIn(own, other, 1)].find(
      (one) => one && mayBeSame(one.reasons),
    );
    return match && other !== request ? [{ request: other, reasons: match.reasons }] : [];
  });
}

/**
 * The proposal for one of the waiting requests, which come oldest first. Accepting the proposals of
 * them all gives no person two accounts and lists nobody twice. A near name may be a relative's, so
 * it is never proposed. Of one person's requests the latest is proposed, as the account in use.
 */
export function proposeLink<Listed extends Candidate, Request extends Sought>(
  request: Request,
  waiting: readonly Request[],
  people: NameIndex<Listed>,
  isFree: (person: Listed) => boolean,
): Proposal<Listed> {
  const own = proposeAlone(request, people);
  if (!own || (own !== 'new' && !isFree(own))) return undefined;
  const alike = alikeRequests(request, waiting).map((one) => one.request);
  const rivals = alike.filter((other) => proposeAlone(other, people) === own);
  const claims = waiting.filter((one) => one === request || rivals.includes(one));
  if (own === 'new')
    return rivals.length === alike.length && claims.at(-1) === request ? own : undefined;
  if (rivals.length === 0) return own;
  // Namesakes may both ask for one listed person. Only a birth date says whose the record is.
  const day = own.birthDate ?? request.birthDate;
  const bornThen = claims.filter(({ birthDate }) => day && birthDate === day);
  const isSettled = !!own.birthDate || bornThen.length === claims.length;
  return isSettled && bornThen.at(-1) === request ? own : undefined;
}
