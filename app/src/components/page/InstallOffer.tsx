import { STAFF, holds } from '@sunday-school/core';
import { useContext, type ReactElement } from 'react';
import { browser } from '../../device/browser';
import { AccountContext } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { useBrowserStorage } from '../../state/browserStorage';
import { useDrafts } from '../../state/drafts';
import { useOutbox } from '../../state/outbox';
import { countHeld } from '../../state/outbox/entries';
import { prefer } from '../../state/preferences';
import { Notice, type NoticeProps } from '../UI';

/** Staff in a browser may install, unless something is unsent: on iOS it would be left behind. */
export function useMayInstall(asked = true): boolean {
  const membership = useContext(AccountContext)?.me?.membership;
  const isHolding = useOutbox((outbox) => countHeld(outbox) > 0);
  // Where nobody asks, a sheet's first tap need not draw the screen again.
  const isDrafting = useDrafts(({ drafts }) => asked && Object.values(drafts).some(Boolean));
  const isStaff = membership?.status === 'active' && holds(membership.role, STAFF);
  return asked && !!browser && !browser.isInstalled && isStaff && !isHolding && !isDrafting;
}

export function useInstallOffer(): NoticeProps {
  const t = useText();
  const { run } = useAction();
  const install = useBrowserStorage((state) => state.install);
  const close = (): void => prefer({ offersInstall: false });

  async function accept(): Promise<void> {
    useBrowserStorage.setState({ install: undefined });
    if (await install?.()) close();
  }

  const steps = browser?.isWebKit ? 'access.installOnApple' : 'access.installFromMenu';
  return {
    icon: 'download-outline',
    text: t(install ? 'access.installWhy' : steps),
    ...(install && { action: t('access.install'), onPress: () => run(accept) }),
    dismiss: { label: t('access.notNow'), onPress: close },
  };
}

/** The offer where it has a place of its own, and need not be closed. */
export function InstallOffer(): ReactElement {
  return <Notice {...useInstallOffer()} dismiss={undefined} />;
}
