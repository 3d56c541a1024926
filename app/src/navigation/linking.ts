import type { LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME } from '@sunday-school/core';
import type { StackRoutes } from '../types/routes';
import { MEMBER_SCREENS } from './screens';

/** Each stage of an account has its own screens, so its first one can take the root address. */
export type Stage = 'SignIn' | 'Connecting' | 'SchoolChoice' | 'Waiting' | 'Home';
export type SignedInStage = Exclude<Stage, 'SignIn'>;

const TABS = {
  Dashboard: 'dashboard',
  Classes: 'classes',
  Attendance: 'attendance',
  More: 'more',
  MyClasses: 'my-classes',
  MyTests: 'tests',
  MyAnnouncements: 'news',
  MyProfile: 'me',
};

const WAYS_IN = { CreateSchool: 'create-school', JoinSchool: 'join' };

const PATHS: Record<SignedInStage, object> = {
  Connecting: {},
  SchoolChoice: WAYS_IN,
  Waiting: WAYS_IN,
  Home: {
    Home: { screens: TABS },
    ...Object.fromEntries(Object.entries(MEMBER_SCREENS).map(([name, { path }]) => [name, path])),
  },
};

export function linkingFor(stage: SignedInStage): LinkingOptions<StackRoutes> {
  return {
    prefixes: [`${APP_SCHEME}://`],
    // Until it is known who the user is, the address is left alone, to be opened afterwards.
    enabled: stage !== 'Connecting',
    config: {
      initialRouteName: stage,
      screens: { [stage]: '', Outbox: 'changes', ...PATHS[stage] },
    },
  };
}
