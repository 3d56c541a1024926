import { useEffect, useState, type ReactElement } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '../../../assets/splash.png';
import { Chips, Stack, Txt } from '../../components/UI';
import { namePage } from '../../device/page';
import { useText } from '../../hooks/useText';
import { currentLanguage, LANGUAGE_NAMES } from '../../i18n';
import { prefer } from '../../state/preferences';
import { useServer } from '../../state/server';
import { Entrance } from './Entrance';
import { ServerForm } from './ServerForm';

export function SignInScreen(): ReactElement {
  const t = useText();
  const server = useServer((choice) => choice.server);
  // The form is open for one server, so a link to another closes it.
  const [leaving, setLeaving] = useState<string>();
  useEffect(() => namePage(t('term.appName')));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView role="main" style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack gap={4} style={styles.top}>
            <Image source={mark} aria-hidden style={styles.mark} />
            <Txt kind="brand" tone="primary" role="heading" aria-level={1} centred>
              {t('term.appName')}
            </Txt>
            <Txt tone="quiet" centred>
              {t('access.tagline')}
            </Txt>
          </Stack>
          {server && server !== leaving ? (
            <Entrance server={server} onOtherServer={() => setLeaving(server)} />
          ) : (
            <ServerForm onDone={server ? () => setLeaving(undefined) : undefined} />
          )}
          <Chips
            label={t('profile.language')}
            options={LANGUAGE_NAMES}
            value={currentLanguage()}
            onChange={(language) => prefer({ language })}
          />
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 24,
    paddingVertical: 16,
  },
  top: { alignItems: 'center' },
  mark: { width: 88, height: 88 },
});
