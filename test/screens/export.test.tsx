import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleSurvey } from '../../dev/samples/sampleSurvey';
import { THEMES } from '../../src/assets/theme';
import { parseTransferText } from '../../src/formats/transferReader';
import type { Settings, Survey } from '../../src/survey/types';
import { buildSurvey, type ShotRow, STRAIGHT_PASSAGE } from '../support/builders';
import { enterShot } from '../support/enterShot';
import { exportFile, layOutPngCanvas } from '../support/exportFile';
import { importFile } from '../support/importFile';
import { advanceTime, openMenuItem, press, renderWorkspace } from '../support/renderApp';

const passage = buildSurvey(STRAIGHT_PASSAGE);

async function renderExport(survey: Survey = passage, settings?: Partial<Settings>) {
  const app = await renderWorkspace(survey, settings);
  await openMenuItem('Export');
  return app;
}

async function getExportedVersion({ repository }: Awaited<ReturnType<typeof renderExport>>) {
  return (await repository.listSurveys())[0].exportedVersion;
}

test('acceptance 9: a survey returns unchanged from its transfer file', async () => {
  const survey = createSampleSurvey();
  const { device, repository } = await renderExport(survey);
  const { content } = await exportFile(device, 'App transfer file');
  for (const control of ['Go back', 'Go back', 'Edit', 'Delete Upper series', 'Delete'])
    await press(control);
  expect(await repository.listSurveys()).toEqual([]);

  await importFile(device, content);

  expect((await repository.loadSurvey(survey.info.id))?.survey).toEqual(survey);
});

test('acceptance 11: shares CSV, SVG, PNG and Therion files', async () => {
  const { device } = await renderExport();

  const csv = await exportFile(device, 'CSV');
  const svg = await exportFile(device, 'SVG');
  const png = await exportFile(device, 'PNG');
  const therion = await exportFile(device, 'Therion');

  expect(csv.content.split('\r\n')).toEqual([
    'from,to,length,azimuth,inclination,backAzimuth,backInclination',
    'A0,A1,10,90,0,,',
    'A1,A2,10,90,0,,',
    'A2,A3,10,90,0,,',
    '',
  ]);
  expect(svg).toMatchObject({
    name: 'upper-series-plan.svg',
    content: expect.stringContaining('>A3</text>'),
  });
  expect(png).toMatchObject({
    name: 'upper-series-plan.png',
    content: 'iVBORw0KGgo=',
    encoding: 'base64',
  });
  expect(therion).toMatchObject({
    name: 'upper-series.th',
    content: expect.stringContaining('A2 A3 10 90 0'),
  });
});

test('starts from the view that the map shows', async () => {
  const { device } = await renderWorkspace(passage);
  await press('Elevation');
  await openMenuItem('Export');

  const { name } = await exportFile(device, 'SVG');

  expect(name).toBe('upper-series-elevation.svg');
});

test('shows the preview on black in red mode', async () => {
  await renderExport(passage, { nightMode: 'red' });

  expect(screen.getByLabelText('Preview of the plan')).toHaveStyle({
    backgroundColor: THEMES.red.colors.mapBackground,
  });
});

test('exports from memory while every write fails', async () => {
  const { device, repository, failingMethods } = await renderWorkspace(passage);
  for (const methodName of Object.keys(repository)) failingMethods.add(methodName);
  await enterShot({ length: '7', azimuth: '10', inclination: '0' });
  await openMenuItem('Export');

  const { content } = await exportFile(device, 'App transfer file');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(parseTransferText(content)).toMatchObject({
    survey: { shots: [{}, {}, {}, { length: 7 }] },
  });
});

describe('the record of the last transfer file', () => {
  test.each(['Share', 'Save to device'])('is set by %s', async (button) => {
    const app = await renderExport();

    await press(button);

    expect(await getExportedVersion(app)).toBe(passage.info.updatedAt);
  });

  test('is not set by another format', async () => {
    const app = await renderExport();

    await exportFile(app.device, 'CSV');

    expect(await getExportedVersion(app)).toBeNull();
  });

  test('is not set when the picker is cancelled', async () => {
    const app = await renderExport();
    app.device.fileExporter.saveFile.mockResolvedValue('cancelled');

    await press('Save to device');

    expect(await getExportedVersion(app)).toBeNull();
    expect(screen.queryByText('File saved')).toBeNull();
  });
});

describe('results', () => {
  test('confirms a saved file by name', async () => {
    await renderExport();

    await press('Save to device');

    expect(screen.getByText(/Look for upper-series\.survey\.json/)).toBeOnTheScreen();
  });

  test('says that sharing is unavailable', async () => {
    const { device } = await renderExport();
    device.fileExporter.shareFile.mockResolvedValue('unavailable');

    await press('Share');

    expect(screen.getByText('Sharing is not available')).toBeOnTheScreen();
  });

  test('shows a failed capture, and shares nothing', async () => {
    const { device } = await renderExport();
    device.viewCapture.capturePng.mockRejectedValue(new Error('Failed to snapshot view'));

    const file = await exportFile(device, 'PNG');

    expect(screen.getByText('Export failed')).toBeOnTheScreen();
    expect(file).toBeUndefined();
  });

  test('exports again after a failure', async () => {
    const { device } = await renderExport();
    device.fileExporter.shareFile.mockRejectedValueOnce(new Error('No space left on device'));
    await press('Share');
    await press('OK');

    await press('Share');

    expect(device.fileExporter.shareFile).toHaveBeenCalledTimes(2);
    expect(screen.queryByText('Export failed')).toBeNull();
  });
});

describe('while an export runs', () => {
  test('opens no second share sheet', async () => {
    const { device } = await renderExport();
    device.fileExporter.shareFile.mockReturnValue(new Promise(() => {}));

    await press('Share');
    await press('Share');

    expect(device.fileExporter.shareFile).toHaveBeenCalledTimes(1);
  });

  test('shows progress on a large survey', async () => {
    const rows = Array.from({ length: 1001 }, (_, index): ShotRow => [
      `A${index}`,
      `A${index + 1}`,
      5,
      90,
      0,
    ]);
    await renderExport(buildSurvey(rows));

    await fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(screen.getByRole('progressbar', { name: 'Preparing the file…' })).toBeOnTheScreen();
    await advanceTime();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('opens no share sheet once the user has left', async () => {
    const { device } = await renderExport();
    let finishCapture = (_png: string) => {};
    device.viewCapture.capturePng.mockReturnValue(
      new Promise((resolve) => (finishCapture = resolve)),
    );
    await press('PNG');
    await press('Share');
    await layOutPngCanvas();
    await press('Go back');

    finishCapture('iVBORw0KGgo=');
    await advanceTime();

    expect(device.fileExporter.shareFile).not.toHaveBeenCalled();
  });
});

describe('PNG scale', () => {
  const longLeg = buildSurvey([['A0', 'A1', 150, 90, 0]]);

  test('starts at the most detailed scale that fits', async () => {
    await renderExport(longLeg);

    await press('PNG');

    expect(screen.getByRole('button', { name: 'Scale, 1:500' })).toBeOnTheScreen();
  });

  test('disables a scale above the pixel cap, with the reason', async () => {
    await renderExport(longLeg);
    await press('PNG');

    await press(/^Scale/);

    expect(screen.getByRole('radio', { name: '1:200' })).toBeDisabled();
    expect(screen.getAllByText('Over 4,096 pixels a side')).toHaveLength(2);
  });

  test('takes the chosen scale', async () => {
    await renderExport(longLeg);
    await press('PNG');
    await press(/^Scale/);

    await press('1:1000');

    expect(screen.getByRole('button', { name: 'Scale, 1:1000' })).toBeOnTheScreen();
  });
});

describe('the Therion notice', () => {
  test.each([
    [['B1', 'B2', 4, 0, 0], /^1 disconnected shot will be in the file as comments/],
    [['A3', 'Big room', 4, 0, 0], /“Big room” becomes “Big_room”/],
  ] as [ShotRow, RegExp][])('warns before the export of %j', async (row, expectedText) => {
    await renderExport(buildSurvey([...STRAIGHT_PASSAGE, row]));

    await press('Therion');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
