import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components/appText';
import { getScaleBar } from '../../../../drawing/mapScale';
import { createStylesHook } from '../../../../hook/useTheme';
import { formatTrimmedNumber } from '../../../../survey/numberText';
import type { LengthUnit } from '../../../../survey/types';

export function ScaleBar({
  scale,
  lengthUnit,
}: {
  scale: number;
  lengthUnit: LengthUnit;
}): ReactNode {
  const styles = useStyles();
  const { length, widthPoints } = getScaleBar(scale, lengthUnit);
  const text = `${formatTrimmedNumber(length, 2)} ${lengthUnit}`;
  return (
    <View accessible aria-label={`Scale bar, ${text}`} style={styles.container}>
      <AppText variant="caption" color="secondaryText">
        {text}
      </AppText>
      <View testID="scale-bar" style={[styles.bar, { width: widthPoints }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    padding: 6,
    paddingTop: 2,
    borderRadius: 6,
    backgroundColor: colors.mapBackground,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.secondaryText },
}));
