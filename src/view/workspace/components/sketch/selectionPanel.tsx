import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../../../hook/useAnnouncement';
import { useBackInterceptor } from '../../../../hook/useBackInterceptor';
import { useAppDispatch, useAppSelector } from '../../../../hook/useStore';
import { commitChange } from '../../../../redux/editThunks';
import { moveModeToggled, selectionChanged } from '../../../../redux/mapSlice';
import { addNode, deleteSelection, removeActiveNode } from '../../../../redux/selectionThunks';
import type { SketchElement } from '../../../../survey/anchoring';
import {
  canRemoveNode,
  canToggleClosed,
  planToggleClosed,
  planToggleLineType,
} from '../../../../survey/sketchEdits';
import type { SketchLine } from '../../../../survey/types';
import { POINT_KIND_LABELS } from './pointPicker';
import { ToolButton } from './toolButton';
import { ToolPanel } from './toolPanel';

function describeSelection(element: SketchElement, isMoveMode: boolean): string {
  const lineName = 'type' in element && element.type === 'wall' ? 'Wall' : 'Line';
  const name = 'kind' in element ? POINT_KIND_LABELS[element.kind] : lineName;
  if (isMoveMode) return `Drag anywhere to move the ${name.toLowerCase()}`;
  return element.anchorStation === null ? name : `${name} · follows ${element.anchorStation}`;
}

function LineButtons({ line, isMoving }: { line: SketchLine; isMoving: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const isWall = line.type === 'wall';
  return (
    <>
      <ToolButton
        icon="addNode"
        label="Add"
        description="Add node"
        onPress={() => dispatch(addNode())}
      />
      <ToolButton
        icon="removeNode"
        label="Remove"
        description="Remove node"
        isDisabled={isMoving || !canRemoveNode(line)}
        onPress={() => dispatch(removeActiveNode())}
      />
      <ToolButton
        icon={isWall ? 'generic' : 'wall'}
        label={isWall ? 'To line' : 'To wall'}
        onPress={() => dispatch(commitChange(planToggleLineType(line)))}
      />
      <ToolButton
        icon={line.closed ? 'open' : 'close'}
        label={line.closed ? 'Open' : 'Close'}
        description={line.closed ? 'Open line' : 'Close line'}
        isDisabled={!canToggleClosed(line)}
        onPress={() => dispatch(commitChange(planToggleClosed(line)))}
      />
    </>
  );
}

/** Names the selected line or point and its anchor station, and offers what can be done to it. */
export function SelectionPanel({ element }: { element: SketchElement }): ReactNode {
  const dispatch = useAppDispatch();
  const isMoveMode = useAppSelector((state) => state.map.isMoveMode);
  const caption = describeSelection(element, isMoveMode);
  useAnnouncement(caption);
  useBackInterceptor(true, () => dispatch(selectionChanged(null)));
  return (
    <ToolPanel caption={caption} style={'kind' in element && styles.narrow}>
      <ToolButton
        icon="move"
        label="Move"
        role="switch"
        isChecked={isMoveMode}
        onPress={() => dispatch(moveModeToggled())}
      />
      {'points' in element && <LineButtons line={element} isMoving={isMoveMode} />}
      <ToolButton
        icon="delete"
        label="Delete"
        color="danger"
        onPress={() => dispatch(deleteSelection())}
      />
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  narrow: { maxWidth: 260 },
});
