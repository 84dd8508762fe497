import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve('artifacts/preview');

/** Bundles the preview entry in production mode. Set `SKIP_BUILD=1` to reuse the last bundle. */
export function buildPreview(): void {
  if (process.env.SKIP_BUILD) return;
  const options = {
    '--platform': 'web',
    '--entry-file': 'dev/index.tsx',
    '--dev': 'false',
    '--minify': 'false',
    // The path that dev/public/index.html requests.
    '--bundle-output': path.join(PREVIEW_DIRECTORY, 'dev/index.bundle'),
    '--assets-dest': PREVIEW_DIRECTORY,
  };
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export:embed', ...Object.entries(options).flat()],
    { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, NODE_ENV: 'production' } },
  );
  copyFileSync('dev/public/index.html', path.join(PREVIEW_DIRECTORY, 'index.html'));
}
