import { fold, type Person, type PersonMatch } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useSchool } from '../../hooks/useAccount';
import { personTags } from '../../utils/namesakes';
import { describeMatch } from '../../utils/people';
import { dotted } from '../../utils/wording';
import { CheckRow } from '../UI';

interface Props {
  matches: readonly (Person & Partial<PersonMatch>)[];
  /** All who are offered, where some are not shown yet. */
  among?: readonly Person[];
  chosenId?: string;
  onChoose(person: Person): void;
}

/** People to choose one of, each with what tells them apart and why they are offered. */
export function MatchRows({ matches, among = matches, chosenId, onChoose }: Props): ReactElement[] {
  const { today } = useSchool();
  const tag = personTags(among);
  // A suggestion's description leaves the phone out, and it may be all that tells namesakes apart.
  const phoneOf = ({ id, fullName, phone, reasons }: Props['matches'][number]): string | null =>
    reasons && among.some((other) => other.id !== id && fold(other.fullName) === fold(fullName))
      ? phone
      : null;
  return matches.map((match) => (
    <CheckRow
      key={match.id}
      single
      title={match.fullName}
      detail={dotted(tag(match.id), describeMatch(match, today), phoneOf(match))}
      checked={match.id === chosenId}
      onPress={() => onChoose(match)}
    />
  ));
}
