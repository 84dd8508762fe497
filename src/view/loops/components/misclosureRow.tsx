import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/appText';
import type { Closure } from '../../../survey/loops';
import { formatSignedNumber } from '../../../survey/numberText';
import type { LengthUnit } from '../../../survey/types';
import { convertLength } from '../../../survey/units';

interface MisclosureRowProps {
  closure: Closure;
  lengthUnit: LengthUnit;
}

const AXES = [
  { label: 'dx east', key: 'misX' },
  { label: 'dy north', key: 'misY' },
  { label: 'dz up', key: 'misZ' },
] as const;

export function MisclosureRow({ closure, lengthUnit }: MisclosureRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {AXES.map(({ label, key }) => {
        const distance = convertLength(closure[key], 'm', lengthUnit);
        const text = `${formatSignedNumber(distance, 2)} ${lengthUnit}`;
        return (
          <View key={key} accessible aria-label={`${label} ${text}`} style={styles.axis}>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText variant="strong" isNumeric>
              {text}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  axis: { flexGrow: 1, minWidth: '30%' },
});
