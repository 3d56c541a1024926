// Only the web fetches its signed-in screens apart. Phones have all their code in one bundle.
import { create } from 'zustand';
import { onBetterChance } from '../state/contact';
import { keepTrying } from '../state/retrying';
import type { Stages } from './WithStages';

interface Part {
  stages?: Stages;
  /** `gone`: the server has moved on to another release, so only a reload helps. */
  trouble?: 'unreachable' | 'gone';
}

export const useStagesPart = create<Part>(() => ({}));

const LONGEST_REST_MS = 10_000;

/** A script tag does not tell why it failed, so this asks for the address in Expo's error. */
async function isGone({ request }: { request?: string }): Promise<boolean> {
  if (!request) return false;
  const answer = await fetch(request, { method: 'HEAD' }).catch(() => undefined);
  return answer?.status === 404;
}

const fetching = keepTrying(
  async () => {
    try {
      useStagesPart.setState({ stages: await import('./stages'), trouble: undefined });
      fetching.stop();
      return true;
    } catch (error) {
      useStagesPart.setState({ trouble: (await isGone(error as object)) ? 'gone' : 'unreachable' });
      return false;
    }
  },
  { longestRest: LONGEST_REST_MS },
);

onBetterChance(() => useStagesPart.getState().trouble && fetching.nudge());

/** Fetches the part, and keeps trying until it is there. */
export const fetchStages = fetching.nudge;
