import type { ReactNode } from 'react';

import type { MapView } from '../../survey/types';
import { type Choice, SegmentedControl } from '../segmentedControl';

const CHOICES: Choice<MapView>[] = [
  { value: 'plan', label: 'Plan' },
  { value: 'elevation', label: 'Elevation' },
];

interface MapViewControlProps {
  value: MapView;
  onChange(view: MapView): void;
  variant?: 'pill' | 'field';
}

export function MapViewControl(props: MapViewControlProps): ReactNode {
  return <SegmentedControl label="View" choices={CHOICES} {...props} />;
}
