import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../../../hook/useStore';
import { highlightChanged } from '../../../../redux/mapSlice';
import { selectSurveyInfo } from '../../../../redux/selectors';
import { isAboveTolerance, type Loop } from '../../../../survey/loops';
import { formatLength, formatPercent } from '../../../../survey/numberText';
import { MapCard } from './mapCard';

export function LoopCard({ loop }: { loop: Loop }): ReactNode {
  const dispatch = useAppDispatch();
  const lengthUnit = useAppSelector((state) => selectSurveyInfo(state).lengthUnit);
  const isBad = useAppSelector(({ settings }) =>
    isAboveTolerance(loop.errorPct, settings.closureTolPct),
  );
  const { from, to } = loop.closingLeg;
  return (
    <MapCard
      title={`${formatPercent(loop.errorPct)} · ${isBad ? 'above' : 'within'} tolerance`}
      titleColor={isBad ? 'warning' : 'accent'}
      icon={isBad ? 'warning' : 'checkmark-circle'}
      detail={`Gap of ${formatLength(loop.misTotal, lengthUnit, 2)} at ${from.name}–${to.name}`}
      onClose={() => dispatch(highlightChanged(null))}
    />
  );
}
