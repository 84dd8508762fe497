import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../assets/theme';
import { useTheme } from '../../hook/useTheme';
import { Icon, type IconName } from '../icon';

/** The large ringed icon of a dialog or an empty state. */
export function IconBadge({ icon, color }: { icon: IconName; color: keyof Palette }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, { borderColor: colors[color] }]}>
      <Icon name={icon} size={32} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 68,
    height: 68,
    borderRadius: 34,
    borderWidth: 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
