import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton, type ActionButtonProps } from '../actionButton';
import { AppText } from '../appText';
import type { IconName } from '../icon';
import { IconBadge } from '../iconBadge';
import { ScrollColumn } from '../scrollColumn';

/** In a shorter window, such as a phone in landscape, a picture would push the buttons out of view. */
const MIN_PICTURE_WINDOW_HEIGHT = 500;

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
  const hasPicture = useWindowDimensions().height >= MIN_PICTURE_WINDOW_HEIGHT;
  return (
    <ScrollColumn contentContainerStyle={styles.container}>
      {hasPicture && (icon ? <IconBadge icon={icon} color={tone} /> : illustration)}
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
