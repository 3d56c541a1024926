// Builds dist/: the server as one command, and the app's web build beside it. Skips what is up to date.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, cp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { EXPO_CLI, EXPO_ENV } from './expo';
import { FREDOKA, writeWebFonts } from './webFonts';

async function filesIn(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  const entries = await readdir(path, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

async function step(name: string, sources: string[], build: () => Promise<void>): Promise<void> {
  const hash = createHash('sha256');
  for (const source of [
    'package.json',
    'package-lock.json',
    'scripts/build.ts',
    'core/src',
    ...sources,
  ]) {
    for (const file of await filesIn(source)) hash.update(file).update(await readFile(file));
  }
  const [stampFile, stamp] = [`dist/.${name}-sources`, hash.digest('hex')];
  if (existsSync(stampFile) && (await readFile(stampFile, 'utf8')) === stamp) return;
  console.error(`Building the ${name}…`);
  await rm(stampFile, { force: true });
  await build();
  await writeFile(stampFile, stamp);
}

await step('server', ['server/src'], async () => {
  const { build } = await import('esbuild');
  await rm('dist/parts', { recursive: true, force: true });
  await build({
    entryPoints: {
      cli: 'server/src/cli/main.ts',
      worker: 'server/src/cli/worker.ts',
      // As an entry it is always in `parts`, from where it finds the worker's script.
      'parts/workers': 'server/src/support/worker.ts',
    },
    outdir: 'dist',
    chunkNames: 'parts/[name]-[hash]',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3', '@node-rs/argon2', 'pg-native'],
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as requireFrom } from 'node:module';",
        'const require = requireFrom(import.meta.url);',
      ].join('\n'),
    },
  });
});

const APP_SOURCES = [
  'App.tsx',
  'index.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'assets',
  'public',
  'src',
];

/** Inside the app's folder, where Metro finds them and names them by their content. */
const WEB_FONTS = resolve('app/generated');

async function textIn(...paths: string[]): Promise<string> {
  const files = (await Promise.all(paths.map(filesIn))).flat();
  return (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('\n');
}

await step(
  'app',
  ['scripts/webFonts.ts', ...APP_SOURCES.map((source) => `app/${source}`)],
  async () => {
    const web = resolve('dist/web');
    await writeWebFonts(WEB_FONTS, await textIn('app/App.tsx', 'app/src', 'core/src'));
    // Expo exports only into its own project's folder.
    execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
      cwd: 'app',
      env: { ...EXPO_ENV, CI: '1', WEB_FONTS },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await rm(web, { recursive: true, force: true });
    await cp('app/dist', web, { recursive: true });
    await rm('app/dist', { recursive: true });
    await copyFile(FREDOKA, join(web, 'fredoka.ttf'));

    const { generateSW } = await import('workbox-build');
    await generateSW({
      globDirectory: web,
      globPatterns: ['**/*.{html,js,ttf,woff2,png,ico,webmanifest}'],
      // Only the server's own pages use this one.
      globIgnores: ['fredoka.ttf'],
      // These are named by their content, so what the page has fetched is not fetched again.
      dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
      maximumFileSizeToCacheInBytes: 20_000_000,
      swDest: join(web, 'sw.js'),
      navigateFallback: '/index.html',
      navigateFallbackDenylist: [/^\/api\//],
      importScripts: ['/worker-extras.js'],
      inlineWorkboxRuntime: true,
      skipWaiting: true,
      clientsClaim: true,
      sourcemap: false,
    });

    const compressible = (await filesIn(web)).filter((file) => /\.(html|js|ttf|ico)$/.test(file));
    await Promise.all(
      compressible.map(async (file) => {
        const bytes = await readFile(file);
        await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
        await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
      }),
    );
  },
);
