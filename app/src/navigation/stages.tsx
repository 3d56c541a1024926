// All that lies behind sign-in. On the web it is a part, which only `WithStages` may import.
import { holds, type Role } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Forbidden } from '../components/page/Loaded';
import { Screen } from '../components/page/Screen';
import { useText } from '../hooks/useText';
import { ConnectingScreen } from '../screens/Connecting';
import { OutboxScreen } from '../screens/Outbox';
import { SchoolChoiceScreen } from '../screens/SchoolChoice';
import { CreateSchoolScreen } from '../screens/SchoolChoice/CreateSchool';
import { JoinSchoolScreen } from '../screens/SchoolChoice/JoinSchool';
import { WaitingScreen } from '../screens/Waiting';
import type { ScreenSet } from '../types/routes';
import { HomeTabs } from './HomeTabs';
import type { SignedInStage } from './linking';
import { MEMBER_SCREENS } from './screens';

export { linkingFor } from './linking';

function ForbiddenScreen(): ReactElement {
  return (
    <Screen title={useText()('common.noAccess')}>
      <Forbidden />
    </Screen>
  );
}

export function screensOf(stage: SignedInStage, role?: Role): ScreenSet {
  const Outbox: ScreenSet[string] = () => OutboxScreen;
  const ways = {
    CreateSchool: () => CreateSchoolScreen,
    JoinSchool: () => JoinSchoolScreen,
    Outbox,
  };
  switch (stage) {
    case 'Connecting':
      return { Connecting: () => ConnectingScreen };
    case 'SchoolChoice':
      return { SchoolChoice: () => SchoolChoiceScreen, ...ways };
    case 'Waiting':
      return { Waiting: () => WaitingScreen, ...ways };
    case 'Home': {
      const allowed = Object.entries(MEMBER_SCREENS).map(([name, { who, load }]) => [
        name,
        holds(role, who) ? load : () => ForbiddenScreen,
      ]);
      return { Home: () => HomeTabs, Outbox, ...Object.fromEntries(allowed) };
    }
  }
}
