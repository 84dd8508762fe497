import type { ReactNode } from 'react';

import { EmptyState } from '../../components/emptyState';
import { Screen } from '../../components/screen';
import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { openStorage } from '../../redux/storageThunks';

/** Shown in place of the app when the database cannot be used. It offers no reset, by design. */
export function StorageErrorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isNewerVersion = useAppSelector((state) => state.storage.status === 'newerVersion');
  return (
    <Screen>
      {isNewerVersion ? (
        <EmptyState
          icon="arrow-up-outline"
          title="Update Karstline"
          message="Your surveys were saved by a newer version of Karstline. They are untouched. Install the newer version to open them."
        />
      ) : (
        <EmptyState
          icon="alert-outline"
          tone="danger"
          title="Could not open your surveys"
          message="Nothing has been changed or deleted. Free some storage space or restart the phone, then try again."
          buttons={[{ label: 'Try again', onPress: () => dispatch(openStorage()) }]}
        />
      )}
    </Screen>
  );
}
