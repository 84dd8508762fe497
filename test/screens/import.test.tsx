import { fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns';

import { writeTransferFile } from '../../src/formats/transferWriter';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import { buildSurvey, SQUARE_LOOP, STRAIGHT_PASSAGE } from '../support/builders';
import { createPickedFile, importFile } from '../support/importFile';
import { advanceTime, press, renderApp } from '../support/renderApp';

const storedSurvey = buildSurvey(STRAIGHT_PASSAGE);
const newerSurvey = buildSurvey(SQUARE_LOOP, { updatedAt: '2027-01-10T18:45:00.000Z' });
const transferFile = writeTransferFile(newerSurvey, DEFAULT_SETTINGS);

test('acceptance 10: a text file is refused and the list is unchanged', async () => {
  const { device, repository } = await renderApp({ surveys: [storedSurvey] });
  const listingsBefore = await repository.listSurveys();

  await importFile(device, 'Bring spare batteries.');

  expect(screen.getByText('Not a valid survey file')).toBeOnTheScreen();
  await press('OK');
  expect(screen.getAllByRole('button', { name: /station/ })).toHaveLength(1);
  expect(await repository.listSurveys()).toEqual(listingsBefore);
});

test('stores and lists a new survey', async () => {
  const { device, repository } = await renderApp();

  await importFile(device, transferFile);

  expect(screen.getByText('Upper series')).toBeOnTheScreen();
  expect((await repository.loadSurvey('survey-1'))?.survey).toEqual(newerSurvey);
});

test('clears a search that would hide the imported survey, and marks its row', async () => {
  const { device } = await renderApp({ surveys: [buildSurvey([], { id: 'other', name: 'Dig' })] });
  await fireEvent.changeText(screen.getByLabelText('Search surveys'), 'dig');

  await importFile(device, transferFile);

  expect(screen.getByRole('button', { name: /^Upper series/ })).toHaveTextContent(/Just imported/);
});

test('changes nothing when the picker is cancelled', async () => {
  const { repository } = await renderApp();

  await press('Import file');

  expect(screen.getAllByRole('heading')).toHaveLength(2);
  expect(screen.getByText('No surveys yet')).toBeOnTheScreen();
  expect(await repository.listSurveys()).toEqual([]);
});

test('opens one picker on a double tap', async () => {
  const { device } = await renderApp();
  device.filePicker.pickFile.mockReturnValue(new Promise(() => undefined));

  await press('Import file');
  await press('Import file');

  expect(device.filePicker.pickFile).toHaveBeenCalledTimes(1);
});

test('shows each step of a large import', async () => {
  const { device } = await renderApp();
  device.filePicker.pickFile.mockResolvedValue(createPickedFile(transferFile.padEnd(300_000)));

  await fireEvent.press(screen.getByLabelText('Import file'));

  await advanceTime(0);
  for (const name of ['Reading the file…', 'Checking the shots…', 'Saving the survey…']) {
    expect(screen.getByRole('progressbar', { name })).toBeOnTheScreen();
    await advanceTime(50);
  }
  await advanceTime();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('keeps an imported survey in memory if it cannot be saved', async () => {
  const { device, failingMethods } = await renderApp();
  failingMethods.add('putSurvey');

  await importFile(device, transferFile);

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByText('Upper series')).toBeOnTheScreen();
});

describe('refusal', () => {
  test('names the cause', async () => {
    const { device } = await renderApp();
    const survey = buildSurvey([['A0', 'A1', 10, 90, 95]]);

    await importFile(device, writeTransferFile(survey, DEFAULT_SETTINGS));

    expect(screen.getByText('Shot 1: inclination must be from −90 to 90')).toBeOnTheScreen();
  });

  test('says that a file is from a newer version', async () => {
    const { device } = await renderApp();

    await importFile(device, '{ "formatVersion": 2 }');

    expect(screen.getByText('File is from a newer version')).toBeOnTheScreen();
  });

  test('does not read an oversized file, and discards its copy', async () => {
    const { device } = await renderApp();

    const file = await importFile(device, transferFile, { sizeBytes: 50_000_001 });

    expect(screen.getByText('The file is larger than 50 MB')).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
    expect(file.discard).toHaveBeenCalled();
  });

  test('reports a read failure', async () => {
    const { device } = await renderApp();

    await importFile(device, '', { readBytes: jest.fn().mockRejectedValue(new Error('EIO')) });

    expect(screen.getByText('Not a valid survey file')).toBeOnTheScreen();
  });

  test('reports a picker failure', async () => {
    const { device } = await renderApp();
    device.filePicker.pickFile.mockRejectedValue(new Error('Failed to read the document'));

    await press('Import file');

    expect(screen.getByText('The file could not be read')).toBeOnTheScreen();
  });
});

describe('a survey that already exists', () => {
  async function importConflictingFile() {
    const { device, repository } = await renderApp({ surveys: [storedSurvey] });
    await importFile(device, transferFile);
    return async function getShotCounts() {
      const listings = await repository.listSurveys();
      return Object.fromEntries(listings.map(({ info, summary }) => [info.id, summary.shotCount]));
    };
  }

  test('shows the edit time and shot count of each version', async () => {
    await importConflictingFile();

    for (const { info, shots } of [storedSurvey, newerSurvey]) {
      const editTime = format(info.updatedAt, 'd MMM yyyy, HH:mm');
      expect(screen.getByText(`${shots.length} shots · edited ${editTime}`)).toBeOnTheScreen();
    }
  });

  test('is overwritten by Replace', async () => {
    const getShotCounts = await importConflictingFile();

    await press('Replace');

    expect(await getShotCounts()).toEqual({ 'survey-1': 4 });
  });

  test('gains a copy with a new id from Keep both', async () => {
    const getShotCounts = await importConflictingFile();

    await press('Keep both');

    expect(await getShotCounts()).toEqual({ 'survey-1': 3, 'id-1': 4 });
    expect(screen.getByRole('button', { name: /39\.0 m/ })).toHaveTextContent(/Just imported/);
  });

  test('is unchanged by Cancel', async () => {
    const getShotCounts = await importConflictingFile();

    await press('Cancel');

    expect(await getShotCounts()).toEqual({ 'survey-1': 3 });
  });
});
