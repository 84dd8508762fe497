import * as fc from 'fast-check';

import { getNetwork, getNetworkAfterAdd } from '../../../src/survey/network';
import type { Network } from '../../../src/survey/networkTypes';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import { computeNetwork } from '../../../src/survey/solver';
import { buildSurvey, type ShotRow, STRAIGHT_PASSAGE } from '../../support/builders';

/** Replaces references by names, and leaves out the order of `connectedStations`, which is free. */
function describeNetwork(network: Network) {
  const describeLeg = (leg) => leg && { ...leg, from: leg.from.name, to: leg.to.name };
  return {
    stations: network.stations.map((station) => ({
      ...station,
      parent: station.parent?.name,
      incomingLeg: describeLeg(station.incomingLeg),
      legs: station.legs.map(describeLeg),
    })),
    names: Array.from(network.stationsByName.keys()),
    connectedNames: new Set(network.connectedStations.map(({ name }) => name)),
    legs: network.legs.map(describeLeg),
    closingLegs: network.closingLegs.map(describeLeg),
    splays: network.splaysByStation,
  };
}

test('adding shots one at a time gives the network of a full solve', () => {
  const name = fc.nat(8).map((index) => `A${index}`);
  const extend = fc.record({ extend: fc.constantFrom(undefined, 'left', 'vertical') });
  const row = fc
    .tuple(name, fc.option(name), fc.integer({ min: 1, max: 30 }), fc.nat(359), fc.nat(90), extend)
    .filter(([fromName, toName]) => fromName !== toName);
  fc.assert(
    fc.property(fc.array(row, { minLength: 5, maxLength: 20 }), (rows) => {
      const { info, shots } = buildSurvey(rows as ShotRow[], { lengthUnit: 'ft', declination: 3 });
      let before = { info, shots: shots.slice(0, 0) };
      for (const shot of shots) {
        const after = { info, shots: [...before.shots, shot] };

        const network = getNetworkAfterAdd(before, after, DEFAULT_SETTINGS);

        const solved = computeNetwork(after.shots, network.options);
        expect(describeNetwork(network)).toEqual(describeNetwork(solved));
        before = after;
      }
    }),
    { seed: 4, numRuns: 100 },
  );
});

test('the earlier survey keeps a network without the added shot', () => {
  const before = buildSurvey(STRAIGHT_PASSAGE);
  const after = buildSurvey([...STRAIGHT_PASSAGE, ['A3', 'A4', 5, 0, 0]]);

  getNetworkAfterAdd(before, after, DEFAULT_SETTINGS);

  expect(getNetwork(before, DEFAULT_SETTINGS).stationsByName.get('A3')?.legs).toHaveLength(1);
});
