import { addDays, addMonths, addYears, format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/appText';
import { Card } from '../../../components/card';
import { RoundButton } from '../../../components/roundButton';

const DATE_PARTS = [
  { name: 'day', pattern: 'd', addSteps: addDays },
  { name: 'month', pattern: 'MMM', addSteps: addMonths },
  { name: 'year', pattern: 'yyyy', addSteps: addYears },
];

interface DateSteppersProps {
  date: Date;
  onChange(date: Date): void;
}

/** The date picker of red mode. Neither the system's picker nor its keyboard can be red. */
export function DateSteppers({ date, onChange }: DateSteppersProps): ReactNode {
  return (
    <Card style={styles.card}>
      {DATE_PARTS.map(({ name, pattern, addSteps }) => (
        <View key={name} style={styles.part}>
          <RoundButton
            icon="chevron-up"
            label={`Next ${name}`}
            onPress={() => onChange(addSteps(date, 1))}
          />
          <AppText variant="title" isNumeric>
            {format(date, pattern)}
          </AppText>
          <RoundButton
            icon="chevron-down"
            label={`Previous ${name}`}
            onPress={() => onChange(addSteps(date, -1))}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  part: { flex: 1, alignItems: 'center', gap: 8 },
});
