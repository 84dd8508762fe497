import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../assets/theme';
import { createStylesHook } from '../../hook/useTheme';
import { ActionButton, type ActionButtonProps } from '../actionButton';
import { AppText } from '../appText';
import type { IconName } from '../icon';
import { IconBadge } from '../iconBadge';
import { SCROLL_PROPS } from '../scrollColumn';

export interface DialogProps {
  title: string;
  icon?: IconName;
  tone?: 'accent' | 'warning' | 'danger';
  message?: string;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
  /** Two buttons stand side by side; three or more are stacked. */
  buttons?: readonly Omit<ActionButtonProps, 'style'>[];
  /** Called by Android's Back button. */
  onDismiss(): void;
}

/**
 * Shown while mounted. iOS cannot present one modal while it dismisses another, so a sequence of
 * dialogs must be one `Dialog` element whose props change.
 */
export function Dialog(props: DialogProps): ReactNode {
  const { title, icon, tone = 'accent', message, children, buttons = [], onDismiss } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isStacked = buttons.length > 2;
  return (
    <Modal
      transparent
      // iOS ignores a dismissal that comes during the fade-in, and then blocks every touch.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView
        style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View aria-modal style={styles.dialog}>
          <ScrollView {...SCROLL_PROPS} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title" style={styles.text}>
              {title}
            </AppText>
            {icon && <IconBadge icon={icon} color={tone} />}
            {message !== undefined && (
              <AppText color="secondaryText" style={styles.text}>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
          {buttons.length > 0 && (
            <View style={[styles.buttons, !isStacked && styles.buttonRow]}>
              {buttons.map((button) => (
                <ActionButton
                  key={button.label}
                  {...button}
                  isCompact={isStacked}
                  style={!isStacked && styles.rowButton}
                />
              ))}
            </View>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '94%',
    gap: GUTTER,
    padding: GUTTER,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  content: { gap: 16, paddingTop: 6 },
  text: { textAlign: 'center' },
  buttons: { gap: 10 },
  buttonRow: { flexDirection: 'row' },
  rowButton: { flex: 1 },
}));
