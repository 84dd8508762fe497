import { buildSync } from 'esbuild';
import path from 'node:path';

/** Bundles `entryPath` in production mode, so that Node runs it with no loader. Returns the output path. */
export function bundleForNode(entryPath: string): string {
  const outputPath = path.resolve('artifacts/node', `${path.parse(entryPath).name}.cjs`);
  buildSync({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    external: ['libsql'],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return outputPath;
}
