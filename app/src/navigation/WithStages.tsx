import type { ReactNode } from 'react';
import * as stages from './stages';

export type Stages = typeof stages;

/** Called at start. A phone has nothing to fetch. */
export function prepareStages(): void {}

export function WithStages({ children }: { children(stages: Stages): ReactNode }): ReactNode {
  return children(stages);
}
