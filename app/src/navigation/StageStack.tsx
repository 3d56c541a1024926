import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Role } from '@sunday-school/core';
import { useEffect, useMemo, type ComponentType, type ReactElement } from 'react';
import { usePalette } from '../hooks/usePalette';
import { SignInScreen } from '../screens/SignIn';
import { afterTimeout } from '../state/retrying';
import type { ScreenName, ScreenSet, StackRoutes } from '../types/routes';
import type { SignedInStage, Stage } from './linking';
import { WithStages, type Stages } from './WithStages';

/** By then the first screen is drawn, and the others are loaded while the user reads it. */
const SETTLED_MS = 800;

const Stack = createNativeStackNavigator<StackRoutes>();

export const navigator = createNavigationContainerRef<StackRoutes>();

interface Props {
  stage: Stage;
  role?: Role;
  /** Opens the stage's first screen, whatever the address says. */
  fromStart?: boolean;
}

interface ScreensProps extends Omit<Props, 'role'> {
  screens: ScreenSet;
  /** Without it, the address is left alone. */
  linking?: LinkingOptions<StackRoutes>;
}

function Screens({ stage, fromStart, screens, linking }: ScreensProps): ReactElement {
  const { background, surface: card, text, border, primary, accent: notification } = usePalette();
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      initialState={fromStart ? { routes: [{ name: stage }] } : undefined}
      theme={{ ...DefaultTheme, colors: { background, card, text, border, primary, notification } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        {Object.entries(screens).map(([name, load]) => (
          <Stack.Screen
            key={name}
            name={name as ScreenName}
            getComponent={load as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInScreens({
  stages,
  stage,
  role,
  fromStart,
}: Props & { stage: SignedInStage; stages: Stages }): ReactElement {
  const linking = useMemo(() => stages.linkingFor(stage), [stages, stage]);
  const screens = useMemo(() => stages.screensOf(stage, role), [stages, stage, role]);
  useEffect(
    () => afterTimeout(SETTLED_MS, () => Object.values(screens).forEach((load) => load())),
    [screens],
  );
  return <Screens {...{ stage, fromStart, linking, screens }} />;
}

export function StageStack({ stage, ...rest }: Props): ReactElement {
  if (stage === 'SignIn') return <Screens stage={stage} screens={{ SignIn: () => SignInScreen }} />;
  return <WithStages>{(stages) => <SignedInScreens {...{ stages, stage, ...rest }} />}</WithStages>;
}
