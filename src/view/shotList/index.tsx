import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../assets/theme';
import { DeleteShotDialog } from '../../components/deleteShotDialog';
import { EmptyState } from '../../components/emptyState';
import { Header } from '../../components/header';
import { NoticeBar } from '../../components/noticeBar';
import { Screen, screenStyles } from '../../components/screen';
import { SearchField } from '../../components/searchField';
import { useAppSelector } from '../../hook/useStore';
import { selectNetwork, selectSurvey } from '../../redux/selectors';
import { filterShots, type ShotFilter } from '../../survey/shotReview';
import type { Shot } from '../../survey/types';
import type { ScreenProps } from '../../types/routes';
import { FilterChips } from './components/filterChips';
import { OrderToggle } from './components/orderToggle';
import { ShotTable } from './components/shotTable';

function NoMatches({ filter, hasQuery }: { filter: ShotFilter; hasQuery: boolean }): ReactNode {
  if (filter === 'warnings' && !hasQuery) {
    const message = 'Every shot is connected, and no backsight or repeat disagrees.';
    return <EmptyState icon="checkmark-outline" title="No warnings" message={message} />;
  }
  const message = hasQuery ? 'Try another station name or filter.' : 'Every shot is a splay.';
  return <EmptyState icon="search-outline" title="No matching shots" message={message} />;
}

export function ShotListScreen({ navigation }: ScreenProps<'ShotList'>): ReactNode {
  const shots = useAppSelector((state) => selectSurvey(state).shots);
  const network = useAppSelector(selectNetwork);
  const [typedQuery, setTypedQuery] = useState('');
  const [filter, setFilter] = useState<ShotFilter>('all');
  const [isNewestFirst, setIsNewestFirst] = useState(false);
  const [shotToDelete, setShotToDelete] = useState<Shot | null>(null);
  const query = useDeferredValue(typedQuery.trim());
  const shotsByFilter = useMemo(
    () => filterShots(isNewestFirst ? shots.slice().reverse() : shots, network, query),
    [isNewestFirst, network, query, shots],
  );
  const openShot = useCallback(
    (shot: Shot) => navigation.navigate('ShotEditor', { shotId: shot.id }),
    [navigation],
  );

  return (
    <Screen>
      <Header title="Shot list" hasMenu />
      <View style={[screenStyles.column, styles.body]}>
        {shots.length === 0 ? (
          <EmptyState
            icon="list-outline"
            title="No shots yet"
            message="Shots that you add on the map are listed here, ready to check and edit."
            buttons={[{ label: 'Add a shot', onPress: () => navigation.popTo('Workspace') }]}
          />
        ) : (
          <>
            <View style={styles.searchRow}>
              <View style={styles.search}>
                <SearchField
                  label="Find a station"
                  value={typedQuery}
                  onChangeText={setTypedQuery}
                />
              </View>
              <OrderToggle isNewestFirst={isNewestFirst} onChange={setIsNewestFirst} />
            </View>
            <FilterChips shotsByFilter={shotsByFilter} value={filter} onChange={setFilter} />
            {shotsByFilter[filter].length === 0 ? (
              <NoMatches filter={filter} hasQuery={query !== ''} />
            ) : (
              // The key starts each new result at its first row.
              <ShotTable
                key={`${filter}:${isNewestFirst}:${query}`}
                shots={shotsByFilter[filter]}
                network={network}
                onOpen={openShot}
                onDelete={setShotToDelete}
              />
            )}
          </>
        )}
        <View style={styles.notice}>
          <NoticeBar />
        </View>
      </View>
      {shotToDelete && (
        <DeleteShotDialog
          shot={shotToDelete}
          onCancel={() => setShotToDelete(null)}
          onDeleted={() => setShotToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 10, paddingTop: 6 },
  searchRow: { flexDirection: 'row', gap: 6 },
  search: { flex: 1 },
  notice: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 12 },
});
