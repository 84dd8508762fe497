import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, type ActionButtonProps } from '../actionButton';
import { AppText } from '../appText';
import type { IconName } from '../icon';
import { IconBadge } from '../iconBadge';
import { ScrollColumn } from '../scrollColumn';

interface EmptyStateProps {
  icon?: IconName;
  /** A picture to show in place of an icon. */
  illustration?: ReactNode;
  tone?: 'accent' | 'danger';
  title: string;
  /** Says what to do next. */
  message: string;
  buttons?: readonly ActionButtonProps[];
}

/** Fills a screen that has nothing to show, or that failed to load. */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, illustration, tone = 'accent', title, message, buttons = [] } = props;
  return (
    <ScrollColumn contentContainerStyle={styles.container}>
      {icon ? <IconBadge icon={icon} color={tone} /> : illustration}
      <AppText role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <ActionButton key={button.label} {...button} />
        ))}
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, maxWidth: 350, justifyContent: 'center' },
  title: { marginTop: 8 },
  text: { textAlign: 'center' },
  buttons: { gap: 12, marginTop: 12 },
});
