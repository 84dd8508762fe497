import type { ReactNode } from 'react';
import { Text, TSpan } from 'react-native-svg';

import { StrokePath } from '../../../components/strokePath';
import { LABEL_FONT_SIZE } from '../../../drawing/labels';
import type { Scene } from '../../../drawing/scene';
import {
  PRINT_STROKES,
  type PrintColors,
  type StrokeName,
} from '../../../formats/sheet/printStyle';
import { toSingleLine } from '../../../formats/text';
import type { MapView } from '../../../survey/types';

interface PrintSceneProps {
  scene: Scene;
  view: MapView;
  colors: PrintColors;
}

const STROKE_NAMES = Object.keys(PRINT_STROKES) as StrokeName[];

/** The children of an `Svg` that draw a scene as it is printed. */
export function PrintScene({ scene, view, colors }: PrintSceneProps): ReactNode {
  const font = { fontSize: LABEL_FONT_SIZE };
  const spans = scene.labels.map(({ name, x, y }) => (
    <TSpan key={name} x={x} y={y}>
      {toSingleLine(name)}
    </TSpan>
  ));
  return (
    <>
      {STROKE_NAMES.map((name) => (
        <StrokePath
          key={name}
          testID={`print-${name}`}
          data={scene.paths[name]}
          color={colors[PRINT_STROKES[name].color]}
          width={PRINT_STROKES[name].width}
          isDashed={name === 'closingLegs' && view === 'elevation'}
        />
      ))}
      <Text {...font} fill="none" stroke={colors.paper} strokeWidth={3} strokeLinejoin="round">
        {spans}
      </Text>
      <Text {...font} fill={colors.ink}>
        {spans}
      </Text>
    </>
  );
}
