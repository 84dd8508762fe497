import { spawn } from 'node:child_process';

// Starts Expo's dev server, which serves the phone entry and, from dev/public, the browser preview.

const port = process.env.PORT ?? '8081';
const previewUrl = `http://localhost:${port}/index.html`;
console.log(`Preview, fresh install:  ${previewUrl}`);
console.log(`Preview, sample survey:  ${previewUrl}?sample\n`);

const server = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--port', port, ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_FOLDER: 'dev/public' } },
);
server.on('exit', (code) => process.exit(code ?? 0));
process.on('SIGTERM', () => server.kill());
