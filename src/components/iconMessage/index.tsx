import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../assets/theme';
import { AppText } from '../appText';
import { Icon, type IconName } from '../icon';

interface IconMessageProps {
  icon: IconName;
  color: keyof Palette;
  message: string;
}

/** One line of status. A warning always has an icon and words, never a colour alone. */
export function IconMessage({ icon, color, message }: IconMessageProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
