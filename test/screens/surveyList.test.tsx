import { fireEvent, screen } from '@testing-library/react-native';

import { seedRepository } from '../../dev/seedRepository';
import { selectListings } from '../../src/redux/selectors';
import { buildSurvey, SQUARE_LOOP, STRAIGHT_PASSAGE } from '../support/builders';
import { enterShot } from '../support/enterShot';
import { createMemoryRepository } from '../support/memoryRepository';
import { advanceTime, press, renderApp, renderWorkspace } from '../support/renderApp';

const upperSeries = buildSurvey(STRAIGHT_PASSAGE, { caveName: 'Alder Pot' });
const streamway = buildSurvey([], {
  id: 'survey-2',
  name: 'Main streamway',
  updatedAt: '2020-01-01T10:00:00.000Z',
});

function getListedNames() {
  return screen
    .queryAllByRole('button', { name: /station/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

async function search(query: string) {
  await fireEvent.changeText(screen.getByLabelText('Search surveys'), query);
  await advanceTime();
}

async function requestDelete() {
  await press('Edit');
  await press('Delete Upper series');
}

test('acceptance 1: a fresh install shows "No surveys yet" and Create', async () => {
  await renderApp();

  expect(screen.getByText('No surveys yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
});

test('shows the name, cave, date, station count and length', async () => {
  await renderApp({ surveys: [upperSeries] });

  expect(screen.getByRole('button', { name: /^Upper series/ })).toHaveTextContent(
    /Upper series.*Alder Pot.*9 Jan 2027.*4 stations · 30\.0 m/,
  );
});

test("shows the length in the survey's unit", async () => {
  await renderApp({ surveys: [buildSurvey(STRAIGHT_PASSAGE, { lengthUnit: 'ft' })] });

  expect(screen.getByText('4 stations · 30.0 ft')).toBeOnTheScreen();
});

test('lists the most recently edited survey first', async () => {
  await renderApp({ surveys: [streamway, upperSeries] });

  expect(getListedNames()).toEqual(['Upper series', 'Main streamway']);
});

test("loads no survey's shots", async () => {
  const repository = createMemoryRepository();
  const loadSurvey = jest.spyOn(repository, 'loadSurvey');

  await renderApp({ surveys: [upperSeries], repository });

  expect(loadSurvey).not.toHaveBeenCalled();
});

test('counts the loops above the tolerance', async () => {
  await renderApp({ surveys: [buildSurvey(SQUARE_LOOP)] });

  expect(screen.getByText('1 loop')).toBeOnTheScreen();
});

test('does not count a loop within the tolerance', async () => {
  await renderApp({ surveys: [buildSurvey(SQUARE_LOOP)], settings: { closureTolPct: 3 } });

  expect(screen.queryByText('1 loop')).toBeNull();
});

test('recomputes the loops after a change of the backsight tolerance', async () => {
  // The forward azimuth is 10° off, and its average with the backsight closes the loop.
  const survey = buildSurvey([
    ...SQUARE_LOOP.slice(0, 3),
    ['A3', 'A0', 10, 280, 0, { backAzimuth: 80 }],
  ]);
  await renderApp({ surveys: [survey] });
  expect(screen.getByText('1 loop')).toBeOnTheScreen();

  await press('Settings');
  await fireEvent.changeText(screen.getByLabelText('Azimuth tolerance (°)'), '25');
  await press('Go back');

  expect(screen.queryByText('1 loop')).toBeNull();
});

test('shows an added shot on return from the workspace', async () => {
  await renderWorkspace(upperSeries);
  await enterShot({ length: '5', azimuth: '0', inclination: '0' });

  await press('Go back');

  expect(
    screen.getByRole('button', { name: /^Upper series.*5 stations · 35\.0 m/ }),
  ).toBeOnTheScreen();
});

test('does not sort the hidden list when a shot is added', async () => {
  await renderWorkspace(upperSeries);
  selectListings.resetRecomputations();

  await enterShot({ length: '5', azimuth: '0', inclination: '0' });

  expect(selectListings.recomputations()).toBe(0);
});

describe('search', () => {
  test('keeps the matching surveys', async () => {
    await renderApp({ surveys: [streamway, upperSeries] });

    await search('alder');

    expect(getListedNames()).toEqual(['Upper series']);
  });

  test('offers the whole list when nothing matches', async () => {
    await renderApp({ surveys: [streamway, upperSeries] });
    await search('sump');
    expect(screen.getByText('No matching surveys')).toBeOnTheScreen();

    await press('Show all surveys');

    expect(getListedNames()).toHaveLength(2);
  });
});

describe('delete', () => {
  test('asks for a confirmation after a swipe', async () => {
    await renderApp({ surveys: [upperSeries] });

    await fireEvent(screen.getByText('Upper series'), 'swipeableWillOpen', 'left');
    await advanceTime();

    expect(screen.getByText(/“Upper series” \(3 shots\) will be deleted/)).toBeOnTheScreen();
  });

  test('removes the survey from the list and from storage', async () => {
    const { repository } = await renderApp({ surveys: [streamway, upperSeries] });

    await requestDelete();
    await press('Delete');

    expect(getListedNames()).toEqual(['Main streamway']);
    expect(await repository.loadSurvey('survey-1')).toBeNull();
  });

  test('keeps the survey on Cancel', async () => {
    const { repository } = await renderApp({ surveys: [upperSeries] });

    await requestDelete();
    await press('Cancel');

    expect(getListedNames()).toEqual(['Upper series']);
    expect(await repository.listSurveys()).toHaveLength(1);
  });

  async function requestDeleteAfterExport(exportedVersion: string | null) {
    const repository = createMemoryRepository();
    await seedRepository(repository, [upperSeries]);
    await repository.updateHeader('survey-1', { exportedVersion });
    await renderApp({ repository });
    await requestDelete();
  }

  test('warns that the survey was never exported', async () => {
    await requestDeleteAfterExport(null);

    expect(screen.getByText(/has never been exported/)).toBeOnTheScreen();
  });

  test('warns that the survey has changed since its export', async () => {
    await requestDeleteAfterExport('2027-01-08T10:00:00.000Z');

    expect(screen.getByText(/has changed since its transfer file/)).toBeOnTheScreen();
  });

  test('does not warn if the current version was exported', async () => {
    await requestDeleteAfterExport(upperSeries.info.updatedAt);

    expect(screen.queryByText(/transfer file/)).toBeNull();
  });
});
