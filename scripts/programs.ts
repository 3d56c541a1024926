import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findProgram(...names: string[]): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin'];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Playwright's options for the machine's own Chromium or, without one, for its download. */
export function launchOptions(): { executablePath?: string; args: string[] } {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome'),
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}

/** The same for Chromium's headless shell, which builds no window around each page. */
export function shellOptions(): ReturnType<typeof launchOptions> {
  const { executablePath, args } = launchOptions();
  const shell = process.env.CHROMIUM_PATH ?? findProgram('chromium-headless-shell');
  return { executablePath: shell ?? executablePath, args };
}
