import { STAFF, holds } from '@sunday-school/core';
import { useContext, type ReactElement } from 'react';
import { browser } from '../device/browser';
import { AccountContext } from '../hooks/useAccount';
import { useAction } from '../hooks/useAction';
import { useText } from '../hooks/useText';
import { useBrowserStorage } from '../state/browserStorage';
import { useDrafts } from '../state/drafts';
import { useOutbox } from '../state/outbox';
import { countHeld } from '../state/outbox/entries';
import { prefer } from '../state/preferences';
import { Notice } from './UI';

/** Staff in a browser may install, unless something is unsent: on iOS it would be left behind. */
export function useMayInstall(): boolean {
  const membership = useContext(AccountContext)?.me?.membership;
  const isHolding = useOutbox((outbox) => countHeld(outbox) > 0);
  const isDrafting = useDrafts(({ drafts }) => Object.values(drafts).some(Boolean));
  const isStaff = membership?.status === 'active' && holds(membership.role, STAFF);
  return !!browser && !browser.isInstalled && isStaff && !isHolding && !isDrafting;
}

export function InstallOffer({ closable }: { closable?: boolean }): ReactElement {
  const t = useText();
  const { run } = useAction();
  const install = useBrowserStorage((state) => state.install);
  const close = (): void => prefer({ offersInstall: false });

  async function accept(): Promise<void> {
    useBrowserStorage.setState({ install: undefined });
    if (await install?.()) close();
  }

  const steps = browser?.isWebKit ? 'access.installOnApple' : 'access.installFromMenu';
  return (
    <Notice
      icon="download-outline"
      text={t(install ? 'access.installWhy' : steps)}
      {...(install && { action: t('access.install'), onPress: () => run(accept) })}
      dismiss={closable ? { label: t('access.notNow'), onPress: close } : undefined}
    />
  );
}
