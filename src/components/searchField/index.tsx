import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { CONTROL_HEIGHT, FONT_FAMILY, RADIUS } from '../../assets/theme';
import { createStylesHook } from '../../hook/useTheme';
import { Icon } from '../icon';
import { RoundButton } from '../roundButton';
import { useThemedInputProps } from '../textField';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const themedProps = useThemedInputProps();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="secondaryText" />
      <TextInput
        {...themedProps}
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          iconColor="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
}));
