import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../../components/appText';
import { createStylesHook, useTheme } from '../../../../hook/useTheme';

export function NorthArrow(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible aria-label="North is up" style={styles.arrow}>
      <Svg width={14} height={18}>
        <Path
          d="M7 1.5L12.5 16.5L7 12.5L1.5 16.5Z"
          fill="none"
          stroke={colors.secondaryText}
          strokeWidth={1.3}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="small" color="secondaryText">
        N
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  arrow: {
    width: 28,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.mapBackground,
    pointerEvents: 'none',
  },
}));
