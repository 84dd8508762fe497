import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILY, RADIUS } from '../../assets/theme';
import { createStylesHook } from '../../hook/useTheme';
import { AppText } from '../appText';
import { Icon, type IconName } from '../icon';
import { Touchable } from '../touchable';

/** Half the gap between two keys. It is part of the touch target, so no press falls in a gap. */
export const CELL_PADDING = 3;

interface KeyProps {
  /** The accessible name, and the text unless `symbol` or `icon` is given. */
  label: string;
  symbol?: string;
  icon?: IconName;
  variant?: 'filled' | 'primary' | 'outlined' | 'plain';
  /** Makes the key a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  /** Width relative to the other cells of the row. */
  flex?: number;
  onPress(): void;
  onLongPress?(): void;
}

const LABEL_COLORS = {
  filled: 'text',
  primary: 'textOnAccent',
  outlined: 'secondaryText',
  plain: 'secondaryText',
} as const;

export function Key(props: KeyProps): ReactNode {
  const { label, symbol = label, icon, variant = 'filled', isOn, isDisabled, flex = 1 } = props;
  const styles = useStyles();
  const color = isOn ? 'accent' : LABEL_COLORS[variant];
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={props.onPress}
      onLongPress={props.onLongPress}
      style={{ flex }}
    >
      <View style={[styles.face, styles[variant], isOn && styles.on]}>
        {icon ? (
          <Icon name={icon} size={24} color={color} />
        ) : (
          <AppText
            variant={variant === 'outlined' ? 'label' : 'heading'}
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={symbol.length === 1 && styles.character}
          >
            {symbol}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** One of the form's five rows, which share its height equally. */
export function KeyRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={rowStyles.row}>{children}</View>;
}

const rowStyles = StyleSheet.create({ row: { height: '20%', flexDirection: 'row' } });

const useStyles = createStylesHook((colors) => ({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: CELL_PADDING,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.raisedSurface, borderColor: colors.surfaceBorder },
  primary: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  outlined: { borderColor: colors.border },
  plain: { borderColor: 'transparent' },
  on: { borderWidth: 2, borderColor: colors.accent },
  character: { fontFamily: FONT_FAMILY.medium, fontSize: 24, lineHeight: 30 },
}));
