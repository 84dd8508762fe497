import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../assets/theme';
import { AppText } from '../appText';
import { RoundButton } from '../roundButton';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the button that opens the survey's drawer. */
  hasMenu?: boolean;
  /** A control for the right-hand corner of a screen with no menu. */
  trailing?: ReactNode;
}

export function Header({ title, subtitle, hasMenu, trailing }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <RoundButton
        icon="chevron-back"
        label="Go back"
        variant="outlined"
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1} style={styles.text}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.text}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>
        {hasMenu ? (
          <RoundButton
            icon="menu-outline"
            label="Menu"
            variant="plain"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          trailing
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
  text: { textAlign: 'center' },
  trailing: { width: MIN_TOUCH_SIZE },
});
