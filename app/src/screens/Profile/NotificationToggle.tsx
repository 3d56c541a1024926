import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ItemCard, Notice } from '../../components/UI';
import { usePalette } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { prefer, usePreferences } from '../../state/preferences';
import { checkPermission, useNotificationPermission } from '../../state/push';

export function NotificationToggle(): ReactElement {
  const t = useText();
  const { primaryFill, quiet } = usePalette();
  const on = usePreferences((preferences) => preferences.notifications);
  const permission = useNotificationPermission((state) => state.permission);
  const ask = (): void => void checkPermission(true);

  function change(notifications: boolean): void {
    prefer({ notifications });
    if (notifications) ask();
  }

  // The web has its own name for the thumb's colour while on.
  const thumb = { thumbColor: '#ffffff', activeThumbColor: '#ffffff' };
  return (
    <ItemCard
      lead="notifications"
      title={t('profile.notifications')}
      trail={
        <Switch
          {...thumb}
          aria-label={t('profile.notifications')}
          value={on}
          onValueChange={change}
          trackColor={{ true: primaryFill, false: quiet }}
          style={{ height: 31 }}
        />
      }
    >
      {on && permission === 'denied' && (
        <Notice mood="warning" text={t('profile.notificationsDenied')} />
      )}
      {on && permission === 'unasked' && (
        <Notice
          text={t('profile.notificationsUnasked')}
          action={t('profile.allow')}
          onPress={ask}
        />
      )}
    </ItemCard>
  );
}
