import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT } from '../../../assets/theme';
import { AppText } from '../../../components/appText';
import { Icon, type IconName } from '../../../components/icon';
import { screenStyles } from '../../../components/screen';
import { Touchable } from '../../../components/touchable';
import { createStylesHook } from '../../../hook/useTheme';

interface BottomBarProps {
  onImport(): void;
  onCreate(): void;
  onOpenSettings(): void;
}

export function BottomBar({ onImport, onCreate, onOpenSettings }: BottomBarProps): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  // The negative margins extend the bar through the screen's side insets.
  const edges = { paddingBottom: Math.max(bottom, 10), marginLeft: -left, marginRight: -right };
  return (
    <View style={[styles.bar, edges]}>
      <View style={[screenStyles.column, styles.row]}>
        <BarButton icon="download-outline" label="Import file" onPress={onImport} />
        <Touchable aria-label="New survey" onPress={onCreate} style={styles.createButton}>
          <Icon name="add" size={32} color="textOnAccent" />
        </Touchable>
        <BarButton icon="settings-outline" label="Settings" onPress={onOpenSettings} />
      </View>
    </View>
  );
}

function BarButton(props: { icon: IconName; label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={props.label} onPress={props.onPress} style={styles.button}>
      <Icon name={props.icon} size={24} color="secondaryText" />
      <AppText variant="caption" color="secondaryText">
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.barBackground,
  },
  row: { flexDirection: 'row', gap: 40 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  createButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
}));
