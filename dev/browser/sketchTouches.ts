import type { Point } from '../../src/survey/types';
import type { PreviewApp } from './previewApp';

/** Opens a survey from the list, enters sketch mode and fits the cave to the taller map. */
export async function openSketchMode(app: PreviewApp, surveyName: string): Promise<void> {
  await app.openSurvey(surveyName);
  await app.tap('Sketch');
  await app.waitForText(/^Sketch · /);
  await app.waitUntilSettled();
  await app.tap('Fit to screen');
}

export async function tapMap(app: PreviewApp, { x, y }: Point): Promise<void> {
  await app.page.touchscreen.tap(x, y);
}
