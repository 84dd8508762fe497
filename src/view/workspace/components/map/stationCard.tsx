import type { ReactNode } from 'react';

import { ActionButton } from '../../../../components/actionButton';
import { useAppDispatch } from '../../../../hook/useStore';
import { editDraft } from '../../../../redux/editThunks';
import { getNamesFrom } from '../../../../survey/draft';
import type { Network, Station } from '../../../../survey/networkTypes';
import { formatLength } from '../../../../survey/numberText';
import { MapCard } from './mapCard';

interface StationCardProps {
  station: Station;
  network: Network;
  onClose(): void;
}

/** Depth is measured from the survey's first station. */
function describeDepth(station: Station, network: Network): string {
  const distance = formatLength(Math.abs(station.z), network.options.lengthUnit);
  return station.z >= 0.05 ? `Height ${distance}` : `Depth ${distance}`;
}

export function StationCard({ station, network, onClose }: StationCardProps): ReactNode {
  const dispatch = useAppDispatch();

  function continueFromStation(): void {
    dispatch(editDraft(getNamesFrom(station.name, network)));
    onClose();
  }

  return (
    <MapCard
      title={station.name}
      detail={describeDepth(station, network)}
      action={<ActionButton label="Continue from here" isCompact onPress={continueFromStation} />}
      onClose={onClose}
    />
  );
}
