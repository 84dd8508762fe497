import type { PreviewApp } from './previewApp';
import { getFieldKeys, type ShotText } from './shotKeys';

export async function tapKeys(app: PreviewApp, keyNames: readonly string[]): Promise<void> {
  for (const name of keyNames) await app.tap(name);
}

/** Types `shot` on the keypad of the entry panel or the editor. Turns Back on if `shot` needs it. */
export async function typeShot(app: PreviewApp, shot: ShotText): Promise<void> {
  for (const { label, keyNames } of getFieldKeys(shot)) {
    if (label.startsWith('Back') && !(await app.getControl('Back').isChecked())) {
      await app.tap('Back');
    }
    await app.getField(label).tap();
    await tapKeys(app, keyNames);
  }
}

export async function enterShot(app: PreviewApp, shot: ShotText): Promise<void> {
  await typeShot(app, shot);
  await app.tap('Add');
}
