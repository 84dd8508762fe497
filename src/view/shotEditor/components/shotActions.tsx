import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT } from '../../../assets/theme';
import { AppText } from '../../../components/appText';
import { useCardStyles } from '../../../components/card';
import { Icon, type IconName } from '../../../components/icon';
import { Touchable } from '../../../components/touchable';

interface ShotActionsProps {
  /** An action with no handler is disabled. */
  onShowOnMap?(): void;
  onReverse?(): void;
  onDelete(): void;
}

interface ActionTileProps {
  label: string;
  icon: IconName;
  color?: 'text' | 'danger';
  onPress?(): void;
}

function ActionTile({ label, icon, color = 'text', onPress }: ActionTileProps): ReactNode {
  const cardStyles = useCardStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={[cardStyles.card, styles.tile]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ShotActions({ onShowOnMap, onReverse, onDelete }: ShotActionsProps): ReactNode {
  return (
    <View style={styles.row}>
      <ActionTile label="Show on map" icon="map-outline" onPress={onShowOnMap} />
      <ActionTile label="Reverse shot" icon="repeat-outline" onPress={onReverse} />
      <ActionTile label="Delete shot" icon="trash-outline" color="danger" onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, padding: 8, paddingTop: 4 },
  tile: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
  label: { textAlign: 'center' },
});
