import type { Person, PersonMatch } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useSchool } from '../hooks/useAccount';
import { personTags } from '../utils/namesakes';
import { describeMatch } from '../utils/people';
import { dotted } from '../utils/wording';
import { CheckRow } from './UI';

interface Props {
  matches: readonly (Person & Partial<PersonMatch>)[];
  chosenId?: string;
  onChoose(person: Person): void;
}

/** People to choose one of, each with what tells them apart and why they are offered. */
export function MatchRows({ matches, chosenId, onChoose }: Props): ReactElement[] {
  const { today } = useSchool();
  const tag = personTags(matches);
  return matches.map((match) => (
    <CheckRow
      key={match.id}
      single
      title={match.fullName}
      detail={dotted(tag(match.id), describeMatch(match, today))}
      checked={match.id === chosenId}
      onPress={() => onChoose(match)}
    />
  ));
}
