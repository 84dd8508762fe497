import { type ReactNode, useMemo, useState } from 'react';

import { Dialog, type DialogProps } from '../../../components/dialog';
import { IconMessage } from '../../../components/iconMessage';
import { useAppSelector } from '../../../hook/useStore';
import { selectSettings, selectSurvey } from '../../../redux/selectors';
import type { SurveyChange } from '../../../survey/change';
import { formatCount } from '../../../survey/numberText';
import { countDisconnectedStations, describeShot, planEditShot } from '../../../survey/shotEdits';
import {
  getNameChanges,
  isShotAtStation,
  planStationRename,
  type RenamePlan,
} from '../../../survey/stationRename';
import type { Shot, ShotValues } from '../../../survey/types';

interface RenameDialogProps {
  shot: Shot;
  /** The edited values, with at least one name changed. */
  values: ShotValues;
  onRename(change: SurveyChange, noticeMessage: string): void;
  onChangeShotOnly(): void;
  onCancel(): void;
}

/** Asks how far a change of name reaches, then warns of a merge or refuses it. */
export function RenameDialog(props: RenameDialogProps): ReactNode {
  const { shot, values, onRename, onChangeShotOnly, onCancel } = props;
  const survey = useAppSelector(selectSurvey);
  const settings = useAppSelector(selectSettings);
  const disconnectedCount = useMemo(
    () => countDisconnectedStations(survey, planEditShot(shot, values), settings),
    [settings, shot, survey, values],
  );
  const [plan, setPlan] = useState<RenamePlan | null>(null);
  const nameChanges = getNameChanges(shot, values);
  const { before, after } = nameChanges[0];
  const cancelButton = { label: 'Cancel', variant: 'secondary', onPress: onCancel } as const;

  function renameEverywhere(): void {
    const newPlan = planStationRename(survey, shot, values, { before, after });
    if (newPlan.outcome === 'rename') onRename(newPlan.change, `Renamed ${before} to ${after}`);
    else setPlan(newPlan);
  }

  function getContent(): Omit<DialogProps, 'onDismiss'> {
    const disconnectionWarning = disconnectedCount > 0 && (
      <IconMessage
        icon="warning"
        color="warning"
        message={`Changing only this shot would disconnect ${formatCount(disconnectedCount, 'station')}.`}
      />
    );
    if (nameChanges.length > 1) {
      return {
        title: 'Change both names?',
        icon: 'pricetags-outline',
        message:
          'Only this shot will change. To rename a station everywhere, change one name at a time.',
        children: disconnectionWarning,
        buttons: [cancelButton, { label: 'Change', onPress: onChangeShotOnly }],
      };
    }
    if (plan?.outcome === 'refused') {
      return {
        title: `${before} and ${after} cannot be merged`,
        icon: 'close-outline',
        tone: 'danger',
        message: `The ${describeShot(plan.blockingShot)} would start and end at the same station. Edit or delete that shot first.`,
        buttons: [{ label: 'Keep editing', onPress: onCancel }],
      };
    }
    if (plan) {
      const merge = (): void => onRename(plan.change, `Merged ${before} into ${after}`);
      return {
        title: `Merge ${before} into ${after}?`,
        icon: 'git-merge-outline',
        tone: 'warning',
        message: `${after} already exists. The two would become one station, which can move passages or close a loop. You can undo this.`,
        buttons: [cancelButton, { label: 'Merge', onPress: merge }],
      };
    }
    const shotCount = survey.shots.filter((other) => isShotAtStation(other, before)).length;
    return {
      title: `Change ${before} to ${after}`,
      icon: 'pricetag-outline',
      message: `${before} is in ${formatCount(shotCount, 'shot')}. Rename the station everywhere, with its sketch, or attach only this shot to ${after}?`,
      children: disconnectionWarning,
      buttons: [
        { label: 'Rename everywhere', onPress: renameEverywhere },
        { label: 'Only this shot', variant: 'secondary', onPress: onChangeShotOnly },
        cancelButton,
      ],
    };
  }

  return <Dialog {...getContent()} onDismiss={onCancel} />;
}
