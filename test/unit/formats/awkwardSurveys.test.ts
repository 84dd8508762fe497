import { writeSvg } from '../../../src/formats/svgWriter';
import { readTransferFile } from '../../../src/formats/transferReader';
import { writeTransferFile } from '../../../src/formats/transferWriter';
import { getNetwork } from '../../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import { createAwkwardSurveys } from '../../support/awkwardSurveys';
import { getChildren, parseXml } from '../../support/parseXml';

const surveys = createAwkwardSurveys(150);

test.each(['plan', 'elevation'] as const)('the %s is XML with a label for each station', (view) => {
  for (const survey of surveys) {
    const labels = getChildren(parseXml(writeSvg(survey, DEFAULT_SETTINGS, view)), 'labels');

    expect(labels).toHaveLength(getNetwork(survey, DEFAULT_SETTINGS).connectedStations.length);
  }
});

test('every number in the SVG is finite and has no exponent', () => {
  for (const survey of surveys) {
    expect(writeSvg(survey, DEFAULT_SETTINGS, 'plan')).not.toMatch(/NaN|Infinity|\de[+-]\d/);
  }
});

test('the transfer file round-trips exactly', () => {
  for (const survey of surveys) {
    const bytes = new TextEncoder().encode(writeTransferFile(survey, DEFAULT_SETTINGS));

    expect(readTransferFile(bytes)).toEqual({ isValid: true, survey });
  }
});
