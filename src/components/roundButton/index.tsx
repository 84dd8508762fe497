import type { ReactNode } from 'react';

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
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'plain' ? 26 : 22} color={iconColor} />
    </Touchable>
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
  filled: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  outlined: { borderWidth: 2, borderColor: colors.border },
  plain: {},
}));
