import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { settingsChanged } from '../../redux/settingsSlice';
import type { NightMode } from '../../survey/types';
import { type Choice, SegmentedControl } from '../segmentedControl';

const CHOICES: Choice<NightMode>[] = [
  { value: 'off', label: 'Off' },
  { value: 'dark', label: 'Dark' },
  { value: 'red', label: 'Red' },
];

export function NightModeControl(): ReactNode {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings.nightMode);
  return (
    <SegmentedControl
      label="Night mode"
      choices={CHOICES}
      value={value}
      onChange={(nightMode) => dispatch(settingsChanged({ nightMode }))}
    />
  );
}
