import type { ReactNode } from 'react';

import { Dialog } from '../../../components/dialog';
import type { SurveyListing } from '../../../db/repository';
import { useAppDispatch } from '../../../hook/useStore';
import { surveyDeleted } from '../../../redux/actions';
import { formatCount } from '../../../survey/numberText';
import { ExportWarning } from './exportWarning';

interface DeleteDialogProps {
  listing: SurveyListing;
  onClose(): void;
}

export function DeleteDialog({ listing, onClose }: DeleteDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const shots = formatCount(listing.summary.shotCount, 'shot');

  function deleteSurvey(): void {
    dispatch(surveyDeleted(listing.info.id));
    onClose();
  }

  return (
    <Dialog
      title="Delete this survey?"
      icon="trash-outline"
      tone="danger"
      message={`“${listing.info.name}” (${shots}) will be deleted from this phone. This cannot be undone.`}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Delete', variant: 'danger', onPress: deleteSurvey },
      ]}
      onDismiss={onClose}
    >
      <ExportWarning listing={listing} />
    </Dialog>
  );
}
