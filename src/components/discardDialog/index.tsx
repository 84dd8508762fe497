import { type NavigationAction, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Dialog } from '../dialog';

interface DiscardDialogProps {
  /** The action that `usePreventRemove` held back. Discard dispatches it again. */
  blockedAction: NavigationAction;
  /** Called for either answer. */
  onClose(): void;
}

/** Asks before a screen with unsaved edits closes. */
export function DiscardDialog({ blockedAction, onClose }: DiscardDialogProps): ReactNode {
  const navigation = useNavigation();

  function discardEdits(): void {
    onClose();
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      title="Discard your changes?"
      icon="create-outline"
      tone="warning"
      message="What you entered here has not been saved."
      buttons={[
        { label: 'Discard', variant: 'danger', onPress: discardEdits },
        { label: 'Keep editing', onPress: onClose },
      ]}
      onDismiss={onClose}
    />
  );
}
