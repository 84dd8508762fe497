import { summarizeLoops } from '../../../../src/view/loops/summarizeLoops';

test.each([
  [[0.4], '1 loop, within your 1% tolerance'],
  [[2], '1 loop, above your 1% tolerance'],
  [[0.4, 1], '2 loops, all within your 1% tolerance'],
  [[2, 0.4], '1 of 2 loops is above your 1% tolerance'],
  [[2, 3, 0.4], '2 of 3 loops are above your 1% tolerance'],
])('summarizes loops with errors of %j percent', (errorPcts, expected) => {
  const loops = errorPcts.map((errorPct) => ({ errorPct }));

  expect(summarizeLoops(loops, 1)).toBe(expected);
});
