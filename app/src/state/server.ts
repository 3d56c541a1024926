import { create } from 'zustand';
import { wire, type Misfit } from '../api/client';
import { PRESET_SERVER } from '../constants/server';
import { readJson, storage, writeJson } from '../kv';

const KEY = 'server';

interface ServerChoice {
  /** Where the user is signed in, or will sign in. */
  server?: string;
  /** Why the app cannot work with it, as far as it has been asked. */
  misfit?: Misfit;
  /** Its epoch, when it was last asked. */
  epoch?: string;
}

export const useServer = create<ServerChoice>(() => ({ server: PRESET_SERVER }));

function show(server: string | undefined): void {
  if (server !== useServer.getState().server) useServer.setState({ server }, true);
}

export async function loadServer(signedInAt?: string): Promise<void> {
  show(signedInAt ?? (await readJson<string>(KEY)) ?? PRESET_SERVER);
}

/** Only while signed out. The preset is not stored, so that a later build can name another. */
export async function chooseServer(server: string): Promise<void> {
  await (server === PRESET_SERVER ? storage.remove(KEY) : writeJson(KEY, server));
  show(server);
}

wire({
  onChecked(server, misfit, epoch) {
    if (server === useServer.getState().server) useServer.setState({ misfit, epoch });
  },
});
