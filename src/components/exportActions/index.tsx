import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT } from '../../assets/theme';
import { ActionButton } from '../actionButton';
import { Footer } from '../footer';
import { ProgressBar } from '../progressBar';
import { ResultDialog } from './resultDialog';
import type { ExportJob, ExportStep, FileExport } from './useFileExport';

interface ExportActionsProps {
  fileExport: FileExport;
  job: ExportJob;
  /** Shows progress in place of the buttons. A quick export would only make it flash. */
  isSlow: boolean;
}

const PROGRESS: Record<ExportStep, { label: string; fraction: number }> = {
  building: { label: 'Preparing the file…', fraction: 0.35 },
  sharing: { label: 'Opening the share sheet…', fraction: 0.85 },
  saving: { label: 'Saving the file…', fraction: 0.85 },
};

/**
 * The footer with Save to device and Share, and the dialog that reports the result. Progress is not
 * a dialog, because iOS cannot present the share sheet or the directory picker over a modal.
 */
export function ExportActions({ fileExport, job, isSlow }: ExportActionsProps): ReactNode {
  const { step, result, start, dismissResult } = fileExport;
  return (
    <>
      <Footer>
        {step && isSlow ? (
          <View style={styles.progress}>
            <ProgressBar {...PROGRESS[step]} />
          </View>
        ) : (
          <>
            <ActionButton
              label="Save to device"
              variant="secondary"
              isDisabled={step !== null}
              onPress={() => void start(job, 'save')}
              style={styles.button}
            />
            <ActionButton
              label="Share"
              icon="share-outline"
              isDisabled={step !== null}
              onPress={() => void start(job, 'share')}
              style={styles.button}
            />
          </>
        )}
      </Footer>
      {result && <ResultDialog result={result} onDismiss={dismissResult} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  progress: { flex: 1, minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
});
