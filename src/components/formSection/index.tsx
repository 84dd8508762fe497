import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../appText';

interface FormSectionProps {
  title: string;
  /** Says in plain words what the section's controls do. */
  description?: string;
  children: ReactNode;
}

export function FormSection({ title, description, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, paddingTop: 12 },
  titles: { gap: 4 },
});
