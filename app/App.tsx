import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/hosts/CrashGuard';
import { GestureRoot } from './src/components/hosts/GestureRoot';
import { DialogHost } from './src/components/hosts/DialogHost';
import { ToastHost } from './src/components/hosts/ToastHost';
import { TITLE_FONT } from './src/constants/shape';
import { reportError } from './src/device/crashReports';
import { describePage } from './src/device/page';
import { PaletteContext, paletteFor, useWantsDark } from './src/hooks/usePalette';
import { LanguageContext, useLanguage } from './src/hooks/useText';
import { Shell } from './src/navigation/Shell';
import { loadPreferences } from './src/state/preferences';
import { resumeSession } from './src/state/session';

void SplashScreen.preventAutoHideAsync();

export default function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ [TITLE_FONT]: Fredoka_500Medium, ...Ionicons.font });
  const [restored, setRestored] = useState(false);
  const isDark = useWantsDark();
  const language = useLanguage();
  const palette = paletteFor(isDark);
  const { background } = palette;
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([loadPreferences(), resumeSession()])
      .catch(reportError)
      .then(() => setRestored(true));
  }, []);
  useEffect(() => describePage(language, isDark), [language, isDark]);
  useEffect(() => void SystemUI.setBackgroundColorAsync(background), [background]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: background }}>
      <SafeAreaProvider>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <PaletteContext value={palette}>
          <LanguageContext value={language}>
            <CrashGuard>{(recovered) => <Shell fromStart={recovered} />}</CrashGuard>
            <DialogHost />
            <ToastHost />
          </LanguageContext>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
