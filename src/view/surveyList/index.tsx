import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../assets/theme';
import { AppText } from '../../components/appText';
import { EmptyState } from '../../components/emptyState';
import { Screen, screenStyles } from '../../components/screen';
import { SearchField } from '../../components/searchField';
import { Touchable } from '../../components/touchable';
import type { SurveyListing } from '../../db/repository';
import { useAnnouncement } from '../../hook/useAnnouncement';
import { useAppDispatch } from '../../hook/useStore';
import { openSurvey } from '../../redux/surveyThunks';
import type { ScreenProps } from '../../types/routes';
import { BottomBar } from './components/bottomBar';
import { CaveIllustration } from './components/caveIllustration';
import { DeleteDialog } from './components/deleteDialog';
import { ImportDialog } from './components/importDialog';
import { SurveyRows } from './components/surveyRows';
import { filterListings } from './search';
import { useImport } from './useImport';
import { useListings } from './useListings';

export function SurveyListScreen({ navigation }: ScreenProps<'SurveyList'>): ReactNode {
  const dispatch = useAppDispatch();
  const listings = useListings();
  const [query, setQuery] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const [importedId, setImportedId] = useState<string | null>(null);
  const [listingToDelete, setListingToDelete] = useState<SurveyListing | null>(null);
  const matches = useMemo(() => filterListings(listings, query), [listings, query]);
  useAnnouncement(importedId && 'Survey imported');

  function changeQuery(text: string): void {
    setQuery(text);
    setImportedId(null);
  }

  function resetList(): void {
    changeQuery('');
    setIsEditing(false);
  }

  const importFlow = useImport((surveyId) => {
    resetList();
    setImportedId(surveyId);
  });

  function startImport(): void {
    setImportedId(null);
    importFlow.start();
  }

  const showSurvey = useCallback(
    (surveyId: string) => {
      setIsEditing(false);
      setImportedId(null);
      void dispatch(openSurvey(surveyId));
      navigation.navigate('Workspace');
    },
    [dispatch, navigation],
  );

  function showNewSurveyForm(): void {
    resetList();
    navigation.navigate('NewSurvey');
  }

  function renderBody(): ReactNode {
    if (listings.length === 0) {
      return (
        <EmptyState
          illustration={<CaveIllustration />}
          title="No surveys yet"
          message="Type your shots and watch the cave take shape. Everything works without a signal."
          buttons={[{ label: 'Create', icon: 'add', onPress: showNewSurveyForm }]}
        />
      );
    }
    if (matches.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          title="No matching surveys"
          message="Try part of a survey’s name, or the name of its cave."
          buttons={[{ label: 'Show all surveys', variant: 'secondary', onPress: resetList }]}
        />
      );
    }
    return (
      <SurveyRows
        listings={matches}
        query={query}
        importedId={importedId}
        isEditing={isEditing}
        onOpen={showSurvey}
        onRequestDelete={setListingToDelete}
      />
    );
  }

  return (
    <Screen hasBottomBar>
      <View style={[screenStyles.column, styles.header]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="figure">
            Surveys
          </AppText>
          {listings.length > 0 && (
            <Touchable onPress={() => setIsEditing(!isEditing)} style={styles.editButton}>
              <AppText variant="heading" color="accent">
                {isEditing ? 'Done' : 'Edit'}
              </AppText>
            </Touchable>
          )}
        </View>
        {listings.length > 0 && (
          <SearchField label="Search surveys" value={query} onChangeText={changeQuery} />
        )}
      </View>
      <View style={styles.body}>{renderBody()}</View>
      <BottomBar
        onImport={startImport}
        onCreate={showNewSurveyForm}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
      <ImportDialog flow={importFlow} />
      {listingToDelete && (
        <DeleteDialog listing={listingToDelete} onClose={() => setListingToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingTop: 6, paddingBottom: 12 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  editButton: {
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  body: { flex: 1 },
});
