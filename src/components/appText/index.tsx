import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE, type Palette } from '../../assets/theme';
import { useTheme } from '../../hook/useTheme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: keyof Palette;
  /** Gives every digit the same width, so that figures line up and do not shift as they change. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, isNumeric && numericStyles.digits, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 40, lineHeight: 48 },
  figure: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILY.medium, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: FONT_FAMILY.semiBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 15 },
});

const numericStyles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
