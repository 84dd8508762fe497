import type { ReactNode } from 'react';

import { Dialog } from '../../../components/dialog';
import { ProgressBar } from '../../../components/progressBar';
import { useAnnouncement } from '../../../hook/useAnnouncement';
import type { ImportFlow, ImportStep } from '../useImport';
import { ExportWarning } from './exportWarning';
import { VersionComparison } from './versionComparison';

const STEP_PROGRESS: Record<ImportStep, { label: string; fraction: number }> = {
  reading: { label: 'Reading the file…', fraction: 0.15 },
  checking: { label: 'Checking the shots…', fraction: 0.45 },
  saving: { label: 'Saving the survey…', fraction: 0.8 },
};

/** Every state returns a `Dialog` at the root, so that one modal stays presented throughout. */
export function ImportDialog({ flow }: { flow: ImportFlow }): ReactNode {
  const { state, storeSurvey, dismiss } = flow;
  useAnnouncement(state?.status === 'refused' ? state.refusal.message : null);
  if (!state) return null;

  if (state.status === 'working') {
    return (
      <Dialog title="Importing" icon="download-outline" onDismiss={dismiss}>
        <ProgressBar {...STEP_PROGRESS[state.step]} />
      </Dialog>
    );
  }

  if (state.status === 'refused') {
    return (
      <Dialog
        title={state.refusal.message}
        icon="alert-outline"
        tone="danger"
        message={state.refusal.cause}
        buttons={[{ label: 'OK', onPress: dismiss }]}
        onDismiss={dismiss}
      />
    );
  }

  const { survey, existing } = state;
  return (
    <Dialog
      title="Survey already exists"
      buttons={[
        { label: 'Keep both', onPress: () => storeSurvey(survey, 'copy') },
        { label: 'Replace', variant: 'danger', onPress: () => storeSurvey(survey, 'replace') },
        { label: 'Cancel', variant: 'secondary', onPress: dismiss },
      ]}
      onDismiss={dismiss}
    >
      <VersionComparison existing={existing} imported={survey} />
      {existing.info.updatedAt !== survey.info.updatedAt && <ExportWarning listing={existing} />}
    </Dialog>
  );
}
