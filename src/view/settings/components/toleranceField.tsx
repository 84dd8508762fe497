import { type ReactNode, useState } from 'react';

import { TextField } from '../../../components/textField';
import { useAppDispatch, useAppSelector } from '../../../hook/useStore';
import { settingsChanged } from '../../../redux/settingsSlice';
import { parseDecimal } from '../../../survey/numberText';

const TOLERANCES = {
  azTol: { name: 'Azimuth tolerance', unit: '°', maximum: 45 },
  incTol: { name: 'Inclination tolerance', unit: '°', maximum: 45 },
  closureTolPct: { name: 'Closure tolerance', unit: '%', maximum: 100 },
};

function parseTolerance(text: string, maximum: number): number | null {
  const tolerance = parseDecimal(text);
  return tolerance !== null && tolerance >= 0 && tolerance <= maximum ? tolerance : null;
}

/** Stores each valid value as it is typed. */
export function ToleranceField({ setting }: { setting: keyof typeof TOLERANCES }): ReactNode {
  const { name, unit, maximum } = TOLERANCES[setting];
  const dispatch = useAppDispatch();
  const tolerance = useAppSelector((state) => state.settings[setting]);
  const [text, setText] = useState(String(tolerance));
  // Invalid text restores this value, so that typing 400 does not leave its prefix 40 stored.
  const [toleranceAtFocus, setToleranceAtFocus] = useState(tolerance);
  const isValid = parseTolerance(text, maximum) !== null;

  function changeText(newText: string): void {
    setText(newText);
    dispatch(settingsChanged({ [setting]: parseTolerance(newText, maximum) ?? toleranceAtFocus }));
  }

  return (
    <TextField
      label={`${name} (${unit})`}
      value={text}
      error={isValid ? undefined : `Enter 0 to ${maximum}. Still using ${tolerance}${unit}.`}
      onChangeText={changeText}
      onFocus={() => setToleranceAtFocus(tolerance)}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
