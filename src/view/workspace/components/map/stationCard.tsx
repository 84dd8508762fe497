import type { ReactNode } from 'react';

import { ActionButton } from '../../../../components/actionButton';
import { useAppDispatch, useAppSelector } from '../../../../hook/useStore';
import { editDraft } from '../../../../redux/editThunks';
import { selectionChanged } from '../../../../redux/mapSlice';
import { getNamesFrom } from '../../../../survey/draft';
import type { Network, Station } from '../../../../survey/networkTypes';
import { formatLength } from '../../../../survey/numberText';
import { MapCard } from './mapCard';

interface StationCardProps {
  station: Station;
  network: Network;
  children?: ReactNode;
}

/** Depth is measured from the survey's first station. */
function describeDepth(station: Station, network: Network): string {
  const distance = formatLength(Math.abs(station.z), network.options.lengthUnit);
  return station.z >= 0.05 ? `Height ${distance}` : `Depth ${distance}`;
}

export function StationCard({ station, network, children }: StationCardProps): ReactNode {
  const dispatch = useAppDispatch();
  // Sketching never changes the From station.
  const canContinue = useAppSelector((state) => !state.map.isSketching);

  function closeCard(): void {
    dispatch(selectionChanged(null));
  }

  function continueFromStation(): void {
    dispatch(editDraft(getNamesFrom(station.name, network)));
    closeCard();
  }

  return (
    <MapCard
      title={station.name}
      detail={describeDepth(station, network)}
      action={
        canContinue && (
          <ActionButton label="Continue from here" isCompact onPress={continueFromStation} />
        )
      }
      onClose={closeCard}
    >
      {children}
    </MapCard>
  );
}
