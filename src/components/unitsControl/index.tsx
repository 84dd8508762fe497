import type { ReactNode } from 'react';

import type { AngleUnit, LengthUnit, Units } from '../../survey/types';
import { type Choice, SegmentedControl } from '../segmentedControl';

export const UNIT_LABELS: Record<LengthUnit | AngleUnit, string> = {
  m: 'Metres',
  ft: 'Feet',
  deg: 'Degrees',
  grad: 'Grads',
};

function createChoices<Unit extends LengthUnit | AngleUnit>(...units: Unit[]): Choice<Unit>[] {
  return units.map((unit) => ({ value: unit, label: UNIT_LABELS[unit] }));
}

const LENGTH_CHOICES = createChoices('m', 'ft');
const ANGLE_CHOICES = createChoices('deg', 'grad');

interface UnitsControlProps extends Units {
  onChange(units: Units): void;
}

export function UnitsControl({ lengthUnit, angleUnit, onChange }: UnitsControlProps): ReactNode {
  return (
    <>
      <SegmentedControl
        label="Length unit"
        choices={LENGTH_CHOICES}
        value={lengthUnit}
        onChange={(unit) => onChange({ lengthUnit: unit, angleUnit })}
      />
      <SegmentedControl
        label="Angle unit"
        choices={ANGLE_CHOICES}
        value={angleUnit}
        onChange={(unit) => onChange({ lengthUnit, angleUnit: unit })}
      />
    </>
  );
}
