import { addresses } from '@sunday-school/core';
import { Linking } from 'react-native';
import { urlOf } from '../api/client';
import { currentLanguage } from '../i18n';
import { useServer } from '../state/server';
import { useAction } from './useAction';

/** Gives how to open the server's privacy page, in the browser. */
export function usePrivacyPage(): () => void {
  const { run } = useAction();
  const server = useServer((choice) => choice.server) ?? '';
  return () =>
    run(() =>
      Linking.openURL(`${urlOf(server, addresses.showPrivacyPage)}?lang=${currentLanguage()}`),
    );
}
