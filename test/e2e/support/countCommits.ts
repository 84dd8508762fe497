import type { PreviewApp } from '../../../dev/browser/previewApp';

/** Restarts the app under React's DevTools hook. Returns a function that reads its commit count. */
export async function startCountingCommits(app: PreviewApp) {
  await app.page.addInitScript(`
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  `);
  await app.restart();
  return () => app.page.evaluate<number>('window.commitCount');
}
