import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../../hook/useStore';
import { redo, undo } from '../../../../redux/editThunks';
import { type SketchTool, toolChanged } from '../../../../redux/mapSlice';
import { selectCanRedo, selectCanUndo } from '../../../../redux/selectors';
import { TOOL_BUTTON_HEIGHT, ToolButton } from './toolButton';
import { ToolPanel } from './toolPanel';

const TOOLS: { tool: SketchTool; label: string }[] = [
  { tool: 'wall', label: 'Wall' },
  { tool: 'generic', label: 'Line' },
  { tool: 'point', label: 'Point' },
  { tool: 'select', label: 'Select' },
  { tool: 'erase', label: 'Erase' },
];

const MARGIN = 8;
/** How much of the map's height the toolbar covers, in points. */
export const TOOLBAR_HEIGHT = TOOL_BUTTON_HEIGHT + 2 * MARGIN;

export function SketchToolbar(): ReactNode {
  const dispatch = useAppDispatch();
  const currentTool = useAppSelector((state) => state.map.tool);
  const pointKind = useAppSelector((state) => state.map.pointKind);
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);

  return (
    <View style={styles.container}>
      <ToolPanel role="toolbar" aria-label="Sketch tools">
        {TOOLS.map(({ tool, label }) => (
          <ToolButton
            key={tool}
            icon={tool === 'point' ? pointKind : tool}
            label={label}
            role="radio"
            isChecked={tool === currentTool}
            onPress={() => dispatch(toolChanged(tool))}
          />
        ))}
        <ToolButton
          icon="undo"
          label="Undo"
          isDisabled={!canUndo}
          onPress={() => dispatch(undo())}
        />
        <ToolButton
          icon="redo"
          label="Redo"
          isDisabled={!canRedo}
          onPress={() => dispatch(redo())}
        />
      </ToolPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: MARGIN, paddingBottom: MARGIN, pointerEvents: 'box-none' },
});
