import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/appText';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';

interface FigureCardProps {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  unit?: string;
  /** Marks the figure with the warning icon. A screen reader says these words for it. */
  warning?: string;
}

export function FigureCard({ label, value, unit, warning }: FigureCardProps): ReactNode {
  const accessibleName = [`${label}:`, value ?? 'none', unit, warning].filter(Boolean).join(' ');
  return (
    <Card accessible aria-label={accessibleName} style={styles.card}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.figure}>
        {warning !== undefined && <Icon name="warning" size={18} color="warning" />}
        <View style={styles.quantity}>
          <AppText
            variant="figure"
            color={warning === undefined ? 'text' : 'warning'}
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value ?? '–'}
          </AppText>
          {unit !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {` ${unit}`}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2, paddingVertical: 12 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  quantity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
  },
});
