import { fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns';

import type { Settings, Survey } from '../../src/survey/types';
import { buildSurvey, STRAIGHT_PASSAGE } from '../support/builders';
import { advanceTime, openMenuItem, press, renderApp, renderWorkspace } from '../support/renderApp';

function fillField(label: string, text: string) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openNewSurveyForm(settings?: Partial<Settings>) {
  const { repository } = await renderApp({ settings });
  await press('Create');
  return repository;
}

/** Returns a function that loads the stored survey. */
async function openInfoForm(survey: Survey, settings?: Partial<Settings>) {
  const { repository } = await renderWorkspace(survey, settings);
  await openMenuItem('Info');
  return async () => (await repository.loadSurvey(survey.info.id))!.survey;
}

describe('a new survey', () => {
  test('stores every field', async () => {
    const repository = await openNewSurveyForm();

    await fillField('Survey name', 'Inlet');
    await fillField('Cave name', 'Alder Pot');
    await press(/^Date/);
    await fireEvent(screen.getByTestId('date-picker'), 'pick', new Date(2026, 2, 1));
    await press('Feet');
    await press('Grads');
    await fillField('Declination (°)', '1,5');
    await press('West');
    await fillField('Team', 'Book keeper\nTape holder');
    await fillField('Instruments', 'Tape');
    await fillField('Notes', 'Wet.');
    await press('Save');

    expect((await repository.listSurveys())[0].info).toMatchObject({
      name: 'Inlet',
      caveName: 'Alder Pot',
      date: '2026-03-01',
      lengthUnit: 'ft',
      angleUnit: 'grad',
      declination: -1.5,
      team: ['Book keeper', 'Tape holder'],
      instruments: 'Tape',
      notes: 'Wet.',
    });
  });

  test("starts with today's date and the default units", async () => {
    const repository = await openNewSurveyForm({
      defaultLengthUnit: 'ft',
      defaultAngleUnit: 'grad',
    });
    const date = format(new Date(), 'yyyy-MM-dd');

    await fillField('Survey name', 'Inlet');
    await press('Save');

    const [{ info }] = await repository.listSurveys();
    expect(info).toMatchObject({ date, lengthUnit: 'ft', angleUnit: 'grad' });
  });

  test('opens in the workspace, from which Back leads to the list', async () => {
    await openNewSurveyForm();
    await fillField('Survey name', 'Inlet');

    await press('Save');
    expect(screen.getByRole('heading', { name: 'Inlet' })).toBeOnTheScreen();
    await press('Go back');

    expect(screen.getByRole('button', { name: /^Inlet/ })).toBeOnTheScreen();
  });

  test('is created once by a double tap on Save', async () => {
    const repository = await openNewSurveyForm();
    await fillField('Survey name', 'Inlet');
    const saveButton = screen.getByLabelText('Save');

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await advanceTime();

    expect(await repository.listSurveys()).toHaveLength(1);
  });

  test('is refused with a message for each invalid field', async () => {
    const repository = await openNewSurveyForm();
    await fillField('Declination (°)', '200');

    await press('Save');

    expect(screen.getByText('Name is required')).toBeOnTheScreen();
    expect(screen.getByText('Enter 0 to 180, and choose East or West')).toBeOnTheScreen();
    expect(await repository.listSurveys()).toEqual([]);
  });
});

describe('Back', () => {
  test('leaves an untouched form without a question', async () => {
    await openNewSurveyForm();

    await press('Go back');

    expect(screen.getByText('No surveys yet')).toBeOnTheScreen();
  });

  test('keeps typed text after "Keep editing"', async () => {
    await openNewSurveyForm();
    await fillField('Notes', 'Wet.');

    await press('Go back');
    await press('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wet.');
  });

  test('leaves after "Discard"', async () => {
    await openNewSurveyForm();
    await fillField('Notes', 'Wet.');

    await press('Go back');
    await press('Discard');

    expect(screen.getByText('No surveys yet')).toBeOnTheScreen();
  });
});

describe('an existing survey', () => {
  const survey = buildSurvey(STRAIGHT_PASSAGE, { caveName: 'Alder Pot', declination: -1.23456789 });

  test('returns to the workspace under its new name', async () => {
    await openInfoForm(survey);

    await fillField('Survey name', 'Lower series');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Lower series' })).toBeOnTheScreen();
  });

  test('loses an optional field that is cleared', async () => {
    const loadSurvey = await openInfoForm(survey);

    await fillField('Cave name', '');
    await press('Save');

    expect((await loadSurvey()).info).not.toHaveProperty('caveName');
  });

  test('is not edited by a Save that changes nothing', async () => {
    const loadSurvey = await openInfoForm(survey);

    await fillField('Survey name', 'Upper series ');
    await press('Save');

    expect(await loadSurvey()).toEqual(survey);
  });

  test('asks before the menu leaves typed text behind', async () => {
    await openInfoForm(survey);
    await fillField('Notes', 'Wet.');

    await openMenuItem('Settings');
    await press('Discard');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('has its date set without the system picker in red mode', async () => {
    const loadSurvey = await openInfoForm(survey, { nightMode: 'red' });

    await press(/^Date/);
    expect(screen.queryByTestId('date-picker')).toBeNull();
    await press('Next day');
    await press('Next month');
    await press('Previous year');
    await press('Save');

    expect((await loadSurvey()).info.date).toBe('2026-02-10');
  });
});

describe('a change of units', () => {
  async function saveInFeet(survey = buildSurvey(STRAIGHT_PASSAGE)) {
    const loadSurvey = await openInfoForm(survey);
    await press('Feet');
    await press('Save');
    return loadSurvey;
  }

  test('converts the readings', async () => {
    const loadSurvey = await saveInFeet();

    await press('Convert');

    const { info, shots } = await loadSurvey();
    expect([info.lengthUnit, shots[0].length]).toEqual(['ft', 10 / 0.3048]);
  });

  test('keeps the numbers on request', async () => {
    const loadSurvey = await saveInFeet();

    await press('Keep the numbers');

    const { info, shots } = await loadSurvey();
    expect([info.lengthUnit, shots[0].length]).toEqual(['ft', 10]);
  });

  test('stores nothing on Cancel', async () => {
    const loadSurvey = await saveInFeet();

    await press('Cancel');

    expect(await loadSurvey()).toEqual(buildSurvey(STRAIGHT_PASSAGE));
  });

  test('needs no confirmation in a survey with no shots', async () => {
    const loadSurvey = await saveInFeet(buildSurvey());

    expect((await loadSurvey()).info.lengthUnit).toBe('ft');
  });

  test('does not offer to keep numbers that the new unit forbids', async () => {
    await openInfoForm(buildSurvey([['A0', 'A1', 10, 380, 0]], { angleUnit: 'grad' }));

    await press('Degrees');
    await press('Save');

    expect(screen.getByText('10 m at 380g → 10 m at 342°')).toBeOnTheScreen();
    expect(screen.queryByText('Keep the numbers')).toBeNull();
  });
});
