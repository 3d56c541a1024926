import { useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '../../../assets/splash.png';
import { Button, Chips, Notice, Stack, Txt } from '../../components/UI';
import { useText } from '../../hooks/useText';
import { currentLanguage, LANGUAGE_NAMES } from '../../i18n';
import { useInvitation } from '../../state/invitation';
import { prefer } from '../../state/preferences';
import { signIn, useSession } from '../../state/session';

export function SignInScreen(): ReactElement {
  const t = useText();
  const failed = useSession((state) => state.failed);
  const invited = useInvitation((state) => !!state.code);
  const [busy, setBusy] = useState(false);

  function start(): void {
    setBusy(true);
    void signIn().finally(() => setBusy(false));
  }

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack style={styles.top}>
          <Image source={mark} aria-hidden style={styles.mark} />
          <Txt kind="brand" tone="primary" role="heading" aria-level={1} centred>
            {t('term.appName')}
          </Txt>
          <Txt tone="quiet" centred>
            {t('access.tagline')}
          </Txt>
        </Stack>
        <Stack>
          {failed && <Notice mood="error" text={t('refusal.signed_out')} />}
          {invited && !failed && <Notice text={t('access.invited')} />}
          <Button
            kind="main"
            icon={failed ? 'refresh' : 'log-in-outline'}
            label={t(failed ? 'common.retry' : 'access.signIn')}
            busy={busy}
            onPress={start}
          />
          <Txt kind="small" centred>
            {t('access.signInHint')}
          </Txt>
        </Stack>
        <Chips
          label={t('profile.language')}
          options={LANGUAGE_NAMES}
          value={currentLanguage()}
          onChange={(language) => prefer({ language })}
        />
      </ScrollView>
    </SafeAreaView>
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
    gap: 40,
    padding: 24,
  },
  top: { alignItems: 'center' },
  mark: { width: 132, height: 132 },
});
