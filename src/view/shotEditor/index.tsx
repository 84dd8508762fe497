import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/emptyState';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { MIN_SIDE_PANEL_WINDOW_WIDTH, ShotForm } from '../../components/shotForm';
import { ShotFormStatus } from '../../components/shotForm/shotFormStatus';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hook/useStore';
import { highlightChanged } from '../../redux/mapSlice';
import { selectNetwork, selectSurvey } from '../../redux/selectors';
import { checkBacksight } from '../../survey/draftChecks';
import { checkEditedLeg, parseEditorDraft } from '../../survey/editorDraft';
import { findConnectedStation } from '../../survey/network';
import type { Shot } from '../../survey/types';
import type { ScreenProps } from '../../types/routes';
import { EditorDialogs } from './components/editorDialogs';
import { ShotActions } from './components/shotActions';
import { ShotPreview } from './components/shotPreview';
import { useShotEditor } from './useShotEditor';

type EditorProps = ScreenProps<'ShotEditor'>;

export function ShotEditorScreen({ navigation, route }: EditorProps): ReactNode {
  const store = useAppStore();
  // Read once, so that the screen keeps its content while it closes after Save or Delete.
  const [shot] = useState(() =>
    selectSurvey(store.getState()).shots.find(({ id }) => id === route.params.shotId),
  );
  if (shot) return <EditorBody shot={shot} navigation={navigation} />;
  return (
    <Screen>
      <Header title="Edit shot" />
      <EmptyState
        icon="alert-outline"
        title="This shot no longer exists"
        message="Go back and choose another."
      />
    </Screen>
  );
}

function EditorBody(props: { shot: Shot; navigation: EditorProps['navigation'] }): ReactNode {
  const { shot, navigation } = props;
  const dispatch = useAppDispatch();
  const network = useAppSelector(selectNetwork);
  const closureTolPct = useAppSelector((state) => state.settings.closureTolPct);
  const hasSidePanel = useWindowDimensions().width >= MIN_SIDE_PANEL_WINDOW_WIDTH;
  const insets = useSafeAreaInsets();
  const editor = useShotEditor(shot);
  const { form, setDialog } = editor;
  const { draft } = form;

  const result = parseEditorDraft(draft, shot, network);
  const checks = [
    ...(result.isValid ? checkEditedLeg(shot, result.values, network, closureTolPct) : []),
    checkBacksight(draft, network.options),
  ].filter((check) => check !== null);
  const isOnMap = findConnectedStation(network, shot.fromName) !== undefined;
  const hasSavedNames = draft.fromName === shot.fromName && draft.toName === shot.toName;

  function showOnMap(): void {
    dispatch(highlightChanged({ kind: 'shot', id: shot.id }));
    navigation.popTo('Workspace');
  }

  return (
    <Screen hasBottomBar>
      <View style={[styles.fill, hasSidePanel && styles.row]}>
        <View style={[styles.fill, hasSidePanel && { paddingBottom: insets.bottom }]}>
          <Header title="Edit shot" subtitle={`${shot.fromName} → ${shot.toName ?? 'splay'}`} />
          <View style={styles.fill}>
            <ShotActions
              onShowOnMap={isOnMap ? showOnMap : undefined}
              onReverse={
                hasSavedNames && !draft.isSplay ? () => setDialog({ kind: 'reverse' }) : undefined
              }
              onDelete={() => setDialog({ kind: 'delete' })}
            />
            <ShotPreview shot={shot} draft={editor.isEdited ? draft : null} />
            <View style={styles.status}>
              <ShotFormStatus form={form} checks={checks} />
            </View>
          </View>
        </View>
        <ShotForm form={form} checks={checks} submitLabel="Save" isSidePanel={hasSidePanel} />
      </View>
      <EditorDialogs shot={shot} editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  // Floats, so that a key press never resizes the preview.
  status: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
