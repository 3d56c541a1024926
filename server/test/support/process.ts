import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const BUILT_COMMAND = [
  process.execPath,
  fileURLToPath(new URL('../../../dist/cli.js', import.meta.url)),
];

const environment = (env) => ({ PATH: process.env.PATH, PORT: '0', ...env });
const leftovers = [];

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'sunday-school-test-'));
  leftovers.unshift(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** Starts a program that `cleanUp` will stop. */
export function launch([program, ...args], options, signal = 'SIGKILL') {
  const child = spawn(program, args, options);
  const exited = once(child, 'exit');
  const stop = async (how = 'SIGTERM') => {
    child.kill(how);
    return (await exited)[0];
  };
  leftovers.unshift(() => stop(signal));
  return { child, exited, stop };
}

export async function cleanUp() {
  for (const undo of leftovers.splice(0)) await undo();
}

/** Starts the built server in a process of its own, and waits for its address. */
export async function serve(env, command = BUILT_COMMAND) {
  const { child, exited, stop } = launch(command, { env: environment(env), cwd: tmpdir() });
  let output = '';
  const origin = await new Promise((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      const address = /is at (\S+)/.exec((output += text));
      if (address) resolve(address[1]);
    });
    exited.then(() => reject(new Error(`The server stopped: ${output}`)));
  });
  return { origin, port: new URL(origin).port, pid: child.pid, stop, output: () => output };
}

/** Starts the built command, for a test that ends it early. */
export const begin = (args, env) =>
  launch([...BUILT_COMMAND, ...args], { env: environment(env), cwd: tmpdir() });

/** Runs the built command to its end. */
export function command(args, env) {
  const [program, script] = BUILT_COMMAND;
  return new Promise((resolve) =>
    execFile(
      program,
      [script, ...args],
      { env: environment(env), cwd: tmpdir(), timeout: 60_000 },
      (error, out, err) => resolve({ code: error?.code ?? 0, text: out + err }),
    ),
  );
}
