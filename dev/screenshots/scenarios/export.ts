import type { Survey } from '../../../src/survey/types';
import { injectExportFault } from '../../browser/exportFile';
import type { PreviewApp } from '../../browser/previewApp';
import { createSampleSurvey } from '../../samples/sampleSurvey';
import { buildSurvey, type ShotRow } from '../../samples/surveyBuilder';
import { createMenuScenario, type Scenario } from '../scenario';

const LONG_NAME = 'The far upper series beyond the second sump, resurveyed after the great flood';

/** 15 km of winding passage. */
function createLongSurvey(): Survey {
  const rows = Array.from({ length: 1200 }, (_, index): ShotRow => {
    const azimuth = 90 + 85 * Math.sin(index / 37) * Math.cos(index / 11);
    return [`A${index}`, `A${index + 1}`, 12.5, azimuth, -2];
  });
  return buildSurvey(rows, { name: LONG_NAME });
}

function createAwkwardSurvey(): Survey {
  return buildSurvey([
    ['Entrée', 'Foot of the second pitch, by the cairn', 12, 70, -20],
    ['Foot of the second pitch, by the cairn', 'A2', 9, 120, 0],
    ['C1', 'C2', 4.4, 12, 0],
    ['C2', 'C3', 6, 40, 0],
  ]);
}

/** A line with no nodes cannot be drawn, so the map throws. Neither the app nor an import makes one. */
function createUndrawableSurvey(): Survey {
  const survey = createSampleSurvey();
  const line = {
    id: 'l0',
    order: 0,
    view: 'elevation',
    type: 'wall',
    anchorStation: 'A1',
    points: [],
    closed: false,
  } as const;
  return { ...survey, sketchLines: [line] };
}

function createScenario(
  name: string,
  survey: Survey,
  controls: (string | RegExp)[],
  prepare?: (app: PreviewApp) => Promise<void>,
): Scenario {
  return createMenuScenario(name, 'Export', survey, async (app) => {
    await prepare?.(app);
    for (const control of controls) await app.tap(control);
  });
}

const sample = createSampleSurvey();
const longSurvey = createLongSurvey();

export const SCENARIOS: Scenario[] = [
  createScenario('export-transfer', sample, []),
  { ...createScenario('export-png', sample, ['PNG']), hasWideLayout: true },
  createScenario('export-png-black', sample, ['Elevation', 'PNG', /^Background/, 'Black']),
  createScenario('export-png-transparent', sample, ['PNG', /^Background/, 'Transparent']),
  createScenario('export-background-dialog', sample, ['PNG', /^Background/]),
  createScenario('export-scale-dialog', longSurvey, ['PNG', /^Scale,/]),
  createScenario('export-therion-notice', createAwkwardSurvey(), ['Therion']),
  createScenario('export-empty', buildSurvey(), []),
  createScenario('export-saved', longSurvey, ['Save to device']),
  createScenario('export-progress', longSurvey, ['Share'], (app) =>
    injectExportFault(app, 'pending'),
  ),
  createScenario('export-failed', sample, ['Share'], (app) => injectExportFault(app, 'rejected')),
  createScenario('export-unavailable', sample, ['Share'], (app) =>
    injectExportFault(app, 'unavailable'),
  ),
  {
    name: 'recovery',
    surveys: [createUndrawableSurvey()],
    async reach(app) {
      await app.openSurvey('Upper series');
      await app.tap('Elevation');
      await app.waitForText('Something went wrong');
      // React logs the error that this scenario provokes.
      app.errors.length = 0;
    },
  },
];
