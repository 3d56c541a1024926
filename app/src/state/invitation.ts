import { create } from 'zustand';
import { translate as t } from '../i18n';
import { hostOf, type Invitation } from '../utils/links';
import { paragraphs } from '../utils/paragraphs';
import { countUnsent } from './accounts';
import { confirm } from './prompts';
import { chooseServer, useServer } from './server';
import { signOut, useSession } from './session';

/** The code of the link that opened the app. It waits here while the user signs in. */
export const useInvitation = create<{ code?: string }>(() => ({}));

async function mayLeave(from: string, to: string): Promise<boolean> {
  const count = await countUnsent(from);
  const names = { from: hostOf(from), to: hostOf(to) };
  return confirm({
    title: t('access.switchTitle', names),
    message: paragraphs(
      t(useSession.getState().session ? 'access.switchSignsOut' : 'access.switchText', names),
      count > 0 && t('access.switchUnsent', { ...names, count }),
    ),
    action: t('access.switch'),
  });
}

/** False where the invitation is to another server, and the user chose to stay. */
export async function acceptInvitation({ server, code }: Invitation): Promise<boolean> {
  const present = useServer.getState().server;
  if (server !== present) {
    if (present && !(await mayLeave(present, server))) return false;
    await signOut();
    await chooseServer(server);
    useSession.setState({ failed: false });
  }
  if (code || server !== present) useInvitation.setState({ code });
  return true;
}
