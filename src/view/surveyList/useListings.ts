import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { SurveyListing } from '../../db/repository';
import { useAppStore } from '../../hook/useStore';
import { selectListings } from '../../redux/selectors';
import { rebuildStaleSummaries } from '../../redux/surveyThunks';

/**
 * Returns the sorted listings. It subscribes to the store only while the screen has the focus, so
 * that a shot added in the workspace neither sorts nor renders the hidden list.
 */
export function useListings(): readonly SurveyListing[] {
  const store = useAppStore();
  const [listings, setListings] = useState(() => selectListings(store.getState()));

  useFocusEffect(
    useCallback(() => {
      const updateListings = (): void => setListings(selectListings(store.getState()));
      updateListings();
      const unsubscribe = store.subscribe(updateListings);
      void store.dispatch(rebuildStaleSummaries());
      return unsubscribe;
    }, [store]),
  );
  return listings;
}
