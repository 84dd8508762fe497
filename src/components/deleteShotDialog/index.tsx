import { type ReactNode, useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { commitChange } from '../../redux/editThunks';
import { noticeShown } from '../../redux/noticeSlice';
import { selectSettings, selectSurvey } from '../../redux/selectors';
import { formatCount } from '../../survey/numberText';
import { countDisconnectedStations, describeShot, planDeleteShot } from '../../survey/shotEdits';
import type { Shot } from '../../survey/types';
import { Dialog } from '../dialog';

interface DeleteShotDialogProps {
  shot: Shot;
  onCancel(): void;
  /** Must unmount the dialog. */
  onDeleted(): void;
}

export function DeleteShotDialog({ shot, onCancel, onDeleted }: DeleteShotDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const survey = useAppSelector(selectSurvey);
  const settings = useAppSelector(selectSettings);
  const disconnectedCount = useMemo(
    () => countDisconnectedStations(survey, planDeleteShot(shot), settings),
    [settings, shot, survey],
  );

  function deleteShot(): void {
    dispatch(commitChange(planDeleteShot(shot)));
    dispatch(noticeShown({ message: `Deleted ${describeShot(shot)}`, action: 'undo' }));
    onDeleted();
  }

  const consequence =
    disconnectedCount === 0
      ? 'No station would be disconnected.'
      : `${formatCount(disconnectedCount, 'station')} would be disconnected and leave the map until another shot makes the link.`;
  return (
    <Dialog
      title={`Delete ${describeShot(shot)}?`}
      icon={disconnectedCount === 0 ? 'trash-outline' : 'unlink-outline'}
      tone={disconnectedCount === 0 ? 'danger' : 'warning'}
      message={`${consequence} You can undo this.`}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: onCancel },
        { label: 'Delete', variant: 'danger', onPress: deleteShot },
      ]}
      onDismiss={onCancel}
    />
  );
}
