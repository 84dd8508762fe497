import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';

import { SCROLL_PROPS } from '../../../components/scrollColumn';
import type { SurveyListing } from '../../../db/repository';
import { SurveyRow } from './surveyRow';

interface SurveyRowsProps {
  listings: readonly SurveyListing[];
  /** The search that `listings` match. A change scrolls to the first match. */
  query: string;
  /** The survey to mark and scroll to. */
  importedId: string | null;
  isEditing: boolean;
  onOpen(surveyId: string): void;
  onRequestDelete(listing: SurveyListing): void;
}

export function SurveyRows(props: SurveyRowsProps): ReactNode {
  const { listings, query, importedId, ...rowProps } = props;
  const listRef = useRef<FlashListRef<SurveyListing>>(null);
  const importedIndex = listings.findIndex(({ info }) => info.id === importedId);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  useEffect(() => {
    if (importedIndex < 0) return;
    void listRef.current?.scrollToIndex({ index: importedIndex, viewPosition: 0.5 });
  }, [importedIndex]);

  return (
    <FlashList
      {...SCROLL_PROPS}
      ref={listRef}
      data={listings}
      keyExtractor={({ info }) => info.id}
      renderItem={({ item }) => (
        <SurveyRow listing={item} isImported={item.info.id === importedId} {...rowProps} />
      )}
      keyboardDismissMode="on-drag"
      // Otherwise a survey that moves to the top would be inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
