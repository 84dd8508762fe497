import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/appText';
import { Icon, type IconName } from '../../../components/icon';
import { Touchable } from '../../../components/touchable';

export interface RadioRowProps {
  label: string;
  description: string;
  icon?: IconName;
  isSelected: boolean;
  /** Why the row cannot be chosen. */
  disabledReason?: string;
  onPress(): void;
}

export function RadioRow(props: RadioRowProps): ReactNode {
  const { label, description, icon, isSelected, disabledReason, onPress } = props;
  const isDisabled = disabledReason !== undefined;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={isDisabled ? `${description}. ${disabledReason}` : description}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={26} color="accent" />}
      <View style={styles.texts}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  texts: { flex: 1 },
});
