import type { ReactNode } from 'react';

import { Dialog, type DialogProps } from '../dialog';
import type { ExportResult } from './useFileExport';

function describeResult(result: ExportResult): Omit<DialogProps, 'onDismiss'> {
  switch (result.kind) {
    case 'saved':
      return {
        title: 'File saved',
        icon: 'checkmark',
        message: `Look for ${result.fileName} in the folder you chose. If that name was taken, the new file has a number added.`,
      };
    case 'unavailable':
      return {
        title: 'Sharing is not available',
        icon: 'share-outline',
        tone: 'warning',
        message: `Karstline has kept ${result.fileName}. Use Save to device to put it in a folder.`,
      };
    case 'failed':
      return {
        title: 'Export failed',
        icon: 'alert-outline',
        tone: 'danger',
        message:
          'Your survey has not changed. Check that the phone has free space, then try again.',
      };
  }
}

interface ResultDialogProps {
  result: ExportResult;
  onDismiss(): void;
}

/** No button exports again: iOS cannot present the share sheet while a dialog is closing. */
export function ResultDialog({ result, onDismiss }: ResultDialogProps): ReactNode {
  const buttons = [{ label: 'OK', onPress: onDismiss }];
  return <Dialog {...describeResult(result)} buttons={buttons} onDismiss={onDismiss} />;
}
