import type { PreviewApp } from './previewApp';

/** From the survey list, creates a survey with default details and waits for its workspace. */
export async function createSurvey(app: PreviewApp, name: string): Promise<void> {
  await app.tap('New survey');
  await app.getField('Survey name').fill(name);
  await app.tap('Save');
  await app.page.getByTestId('map').waitFor();
}
