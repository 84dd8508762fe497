import { isAboveTolerance } from '../../survey/loops';
import { formatCount, formatNumber, formatTrimmedNumber } from '../../survey/numberText';

/** For example "1 of 2 loops is above your 1% tolerance". */
export function summarizeLoops(
  loops: readonly { errorPct: number }[],
  closureTolPct: number,
): string {
  const badCount = loops.filter((loop) => isAboveTolerance(loop.errorPct, closureTolPct)).length;
  const tolerance = `your ${formatTrimmedNumber(closureTolPct, 2)}% tolerance`;
  const total = formatCount(loops.length, 'loop');
  if (loops.length === 1) return `${total}, ${badCount === 0 ? 'within' : 'above'} ${tolerance}`;
  if (badCount === 0) return `${total}, all within ${tolerance}`;
  const verb = badCount === 1 ? 'is' : 'are';
  return `${formatNumber(badCount, 0)} of ${total} ${verb} above ${tolerance}`;
}
