import { fireEvent, screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '../../src/db/repository';
import { buildSurvey, STRAIGHT_PASSAGE } from '../support/builders';
import { createMemoryRepository } from '../support/memoryRepository';
import { press, renderApp } from '../support/renderApp';

const surveys = [buildSurvey(STRAIGHT_PASSAGE)];

describe('a failed save', () => {
  async function createUnsavedSurvey() {
    const app = await renderApp();
    app.failingMethods.add('putSurvey');
    await press('Create');
    await fireEvent.changeText(screen.getByLabelText('Survey name'), 'Inlet');
    await press('Save');
    return app;
  }

  test('is shown, and the survey stays in the list', async () => {
    await createUnsavedSurvey();

    await press('Go back');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText('Inlet')).toBeOnTheScreen();
  });

  test('is still shown after a Retry that fails', async () => {
    await createUnsavedSurvey();

    await press('Retry');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
  });

  test('is written by Retry', async () => {
    const { repository, failingMethods } = await createUnsavedSurvey();

    failingMethods.clear();
    await press('Retry');

    expect(screen.queryByText('Could not save')).toBeNull();
    expect(await repository.listSurveys()).toMatchObject([{ info: { name: 'Inlet' } }]);
  });
});

describe('a database that does not open', () => {
  function renderWithOpenError(error: Error) {
    const repository = createMemoryRepository();
    jest.spyOn(repository, 'open').mockRejectedValueOnce(error);
    return renderApp({ surveys, repository });
  }

  test('shows an error in place of the splash', async () => {
    const { device } = await renderWithOpenError(new Error('disk I/O error'));

    expect(screen.getByText('Could not open your surveys')).toBeOnTheScreen();
    expect(device.systemUi.hideSplash).toHaveBeenCalled();
  });

  test('lists the surveys after "Try again"', async () => {
    await renderWithOpenError(new Error('disk I/O error'));

    await press('Try again');

    expect(screen.getByText('Upper series')).toBeOnTheScreen();
  });

  test('asks for an update if it is from a newer version, and offers no reset', async () => {
    await renderWithOpenError(new NewerDatabaseError(2, 1));

    expect(screen.getByText('Update Karstline')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('opening a survey', () => {
  test('shows progress until it is loaded', async () => {
    const repository = createMemoryRepository();
    jest.spyOn(repository, 'loadSurvey').mockReturnValue(new Promise(() => undefined));
    await renderApp({ surveys, repository });

    await press(/^Upper series/);

    expect(screen.getByText('Opening survey…')).toBeOnTheScreen();
  });

  test('offers a retry after a failed read', async () => {
    const { failingMethods } = await renderApp({ surveys });
    failingMethods.add('loadSurvey');
    await press(/^Upper series/);
    expect(screen.getByText('Could not open this survey')).toBeOnTheScreen();

    failingMethods.clear();
    await press('Try again');

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});
