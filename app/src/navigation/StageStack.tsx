import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { holds, type Role } from '@sunday-school/core';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { Forbidden } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { usePalette } from '../hooks/usePalette';
import { useText } from '../hooks/useText';
import { ConnectingScreen } from '../screens/Connecting';
import { OutboxScreen } from '../screens/Outbox';
import { SchoolChoiceScreen } from '../screens/SchoolChoice';
import { CreateSchoolScreen } from '../screens/SchoolChoice/CreateSchool';
import { JoinSchoolScreen } from '../screens/SchoolChoice/JoinSchool';
import { SignInScreen } from '../screens/SignIn';
import { WaitingScreen } from '../screens/Waiting';
import type { ScreenName, StackRoutes } from '../types/routes';
import { HomeTabs } from './HomeTabs';
import { linkingFor, type Stage } from './linking';
import { MEMBER_SCREENS } from './screens';

const Stack = createNativeStackNavigator<StackRoutes>();

export const navigator = createNavigationContainerRef<StackRoutes>();

function ForbiddenScreen(): ReactElement {
  return (
    <Screen title={useText()('common.noAccess')}>
      <Forbidden />
    </Screen>
  );
}

function screensOf(stage: Stage, role?: Role): Record<string, ComponentType<never>> {
  const Outbox = OutboxScreen;
  const ways = { CreateSchool: CreateSchoolScreen, JoinSchool: JoinSchoolScreen, Outbox };
  switch (stage) {
    case 'SignIn':
      return { SignIn: SignInScreen };
    case 'Connecting':
      return { Connecting: ConnectingScreen };
    case 'SchoolChoice':
      return { SchoolChoice: SchoolChoiceScreen, ...ways };
    case 'Waiting':
      return { Waiting: WaitingScreen, ...ways };
    case 'Home': {
      const allowed = Object.entries(MEMBER_SCREENS).map(([name, { who, component }]) => [
        name,
        holds(role, who) ? component : ForbiddenScreen,
      ]);
      return { Home: HomeTabs, Outbox, ...Object.fromEntries(allowed) };
    }
  }
}

interface Props {
  stage: Stage;
  role?: Role;
  /** Opens the stage's first screen, whatever the address says. */
  fromStart?: boolean;
}

export function StageStack({ stage, role, fromStart }: Props): ReactElement {
  const t = useText();
  const { background, surface: card, text, border, primary, accent: notification } = usePalette();
  const linking = useMemo(() => linkingFor(stage), [stage]);
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      initialState={fromStart ? { routes: [{ name: stage }] } : undefined}
      theme={{ ...DefaultTheme, colors: { background, card, text, border, primary, notification } }}
      documentTitle={{
        formatter: (options) => [options?.title, t('term.appName')].filter(Boolean).join(' – '),
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        {Object.entries(screensOf(stage, role)).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as ScreenName}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
