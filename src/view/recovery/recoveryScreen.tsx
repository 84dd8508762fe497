import type { ReactNode } from 'react';

import { EmptyState } from '../../components/emptyState';
import { ExportActions } from '../../components/exportActions';
import { useFileExport } from '../../components/exportActions/useFileExport';
import { isLargeSurvey, useTextExportJobs } from '../../components/exportActions/useTextExportJobs';
import { Screen } from '../../components/screen';
import { truncateText } from '../../formats/text';
import { useAppSelector } from '../../hook/useStore';
import { selectIsSurveyLoaded, selectSurvey, selectSurveyInfo } from '../../redux/selectors';

const MAX_NAME_LENGTH = 60;

/** It is shown outside the navigator, and draws no map: the map may be what failed. */
export function RecoveryScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const surveyName = useAppSelector((state) =>
    selectIsSurveyLoaded(state) ? selectSurveyInfo(state).name : null,
  );
  const advice =
    surveyName === null
      ? 'Go back to your surveys to carry on.'
      : `Go back to your surveys to carry on, or first keep a copy of “${truncateText(surveyName, MAX_NAME_LENGTH)}” as a transfer file.`;
  return (
    <Screen>
      <EmptyState
        icon="shield-checkmark-outline"
        title="Something went wrong"
        message={`Karstline could not show that screen. Nothing is lost. ${advice}`}
        buttons={[
          {
            label: 'Back to surveys',
            variant: surveyName === null ? 'primary' : 'secondary',
            onPress: onRestart,
          },
        ]}
      />
      {surveyName !== null && <TransferFileActions />}
    </Screen>
  );
}

function TransferFileActions(): ReactNode {
  const fileExport = useFileExport();
  const createJob = useTextExportJobs();
  const isSlow = useAppSelector((state) => isLargeSurvey(selectSurvey(state)));
  return (
    <ExportActions fileExport={fileExport} job={createJob('transfer', 'plan')} isSlow={isSlow} />
  );
}
