import { buildLoopThumbnail } from '../../../src/drawing/loopThumbnail';
import { getLoops } from '../../../src/survey/loops';
import { buildNetwork, SQUARE_LOOP } from '../../support/builders';

// The 10 m square spans 100 to 700 path units on both axes.
const [loop] = getLoops(buildNetwork([...SQUARE_LOOP, ['A1', 'B1', 1, 0, 0]]));

test('fits the loop as measured', () => {
  expect(buildLoopThumbnail(loop).loop).toBe('M100 700L100 100L700 100L700 700L160 700');
});

test('draws the gap at the closing leg', () => {
  expect(buildLoopThumbnail(loop).gap).toBe('M160 700L100 700');
});

test('draws the passages that leave the loop', () => {
  expect(buildLoopThumbnail(loop).branches).toBe('M100 100L100 40');
});

test("marks the suspect's leg", () => {
  expect(buildLoopThumbnail(loop, loop.legs[1].shots[0]).suspect).toBe('M100 100L700 100');
});
