import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, type Palette } from '../../assets/theme';
import { createStylesHook } from '../../hook/useTheme';
import { Icon, type IconName } from '../icon';
import { Touchable } from '../touchable';

interface RoundButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'plain';
  iconColor?: keyof Palette;
  isDisabled?: boolean;
}

export function RoundButton(props: RoundButtonProps): ReactNode {
  const { icon, label, onPress, variant = 'filled', iconColor, isDisabled } = props;
  const styles = useStyles();
  return (
    // The fill stays opaque while the button is pressed or disabled, so the map cannot show through.
    <View style={variant === 'filled' && styles.fill}>
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.button, styles[variant]]}
      >
        <Icon name={icon} size={variant === 'plain' ? 26 : 22} color={iconColor} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: colors.surface },
  filled: { borderWidth: 1, borderColor: colors.border },
  outlined: { borderWidth: 2, borderColor: colors.border },
  plain: {},
}));
