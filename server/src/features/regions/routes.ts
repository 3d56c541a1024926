import { routes } from '@sunday-school/core';
import type { Feature } from '../feature';
import { listRegions } from './lists';

export const regions: Feature = ({ serve }) => {
  serve(routes.listRegions, ({ language, now }) => listRegions(language, now));
};
