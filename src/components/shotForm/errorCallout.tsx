import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../assets/theme';
import { useAnnouncement } from '../../hook/useAnnouncement';
import { createStylesHook } from '../../hook/useTheme';
import { IconMessage } from '../iconMessage';
import { CELL_PADDING } from './key';

interface ErrorCalloutProps {
  message: string;
  /** Distance of the field's centre from the form's left edge, as a fraction of the form's width. */
  fieldCenter: number;
  /** True for a field of the first row. */
  isBelowField: boolean;
}

const POINTER_SIZE = 8;
/** How far a field's label reaches into its row. */
const LABEL_HEIGHT = 24;

/** Points at an invalid field. It lies over the readings' labels, so it hides no value or key. */
export function ErrorCallout({ message, fieldCenter, isBelowField }: ErrorCalloutProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.callout}>
      <View role="alert" accessible aria-label={message} style={styles.bubble}>
        <View style={{ flexGrow: fieldCenter }} />
        <View style={styles.message}>
          <IconMessage icon="alert-circle" color="danger" message={message} />
        </View>
        <View style={{ flexGrow: 1 - fieldCenter }} />
      </View>
      <View
        style={[
          styles.pointer,
          isBelowField ? styles.pointerUp : styles.pointerDown,
          { left: `${fieldCenter * 100}%` },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  callout: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '80%',
    marginBottom: -LABEL_HEIGHT,
    pointerEvents: 'none',
  },
  bubble: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: CELL_PADDING,
    paddingHorizontal: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.background,
  },
  message: { flexShrink: 1 },
  pointer: {
    position: 'absolute',
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    marginLeft: -POINTER_SIZE / 2,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.background,
  },
  pointerDown: { bottom: 0.5 - POINTER_SIZE / 2, transform: [{ rotate: '45deg' }] },
  pointerUp: { top: 0.5 - POINTER_SIZE / 2, transform: [{ rotate: '225deg' }] },
}));
