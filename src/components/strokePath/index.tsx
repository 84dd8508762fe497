import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { PATH_TRANSFORM, PATH_UNITS_PER_POINT } from '../../drawing/pathBuilder';

interface StrokePathProps {
  /** Path data from a `PathBuilder`. */
  data: string;
  color: string;
  /** In screen points. */
  width: number;
  isDashed?: boolean;
  testID?: string;
}

const DASH_PATTERN = [4, 6].map((points) => points * PATH_UNITS_PER_POINT);

export function StrokePath({ data, color, width, isDashed, testID }: StrokePathProps): ReactNode {
  if (data === '') return null;
  return (
    <Path
      testID={testID}
      d={data}
      transform={PATH_TRANSFORM}
      fill="none"
      stroke={color}
      strokeWidth={width * PATH_UNITS_PER_POINT}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
    />
  );
}
