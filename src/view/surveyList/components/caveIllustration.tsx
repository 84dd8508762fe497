import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { createStylesHook, useTheme } from '../../../hook/useTheme';

const WIDTH = 320;
const HEIGHT = 200;
const GRID_STEP = 32;

const GRID_PATH = Array.from({ length: WIDTH / GRID_STEP }, (_, index) => {
  const offset = (index + 0.5) * GRID_STEP;
  return `M${offset} 0 V${HEIGHT} M0 ${offset} H${WIDTH}`;
}).join(' ');

const WALLS_PATH = [
  'M16 150 Q24 139 32 138 Q39 138 43 132 Q47 126 52 123 Q58 120 62 115 Q65 111 71 109',
  'Q77 107 80 102 Q84 98 82 92 Q80 86 78 80 Q76 74 71 69 Q67 65 64 59 Q62 53 57 48',
  'Q52 44 57 36 Q62 28 66 33 Q71 38 76 41 Q82 44 87 48 Q92 52 98 57 Q103 62 110 66',
  'Q116 70 121 67 Q127 65 132 63 Q137 60 141 55 Q145 50 150 48 Q156 46 162 46',
  'Q168 45 174 47 Q180 49 186 49 Q192 49 198 49 Q204 48 210 49 Q216 51 221 56',
  'Q225 61 230 64 Q236 66 241 63 Q246 60 252 59 Q258 58 262 54',
  'M36 176 Q47 172 51 166 Q54 160 60 159 Q66 157 71 153 Q76 150 84 149 Q92 147 99 143',
  'Q106 138 111 142 Q115 146 120 149 Q125 152 131 155 Q136 158 141 161 Q146 164 152 165',
  'Q159 167 165 167 Q171 166 177 164 Q183 161 190 162 Q196 162 201 157 Q205 152 211 149',
  'Q218 145 222 140 Q226 134 228 128 Q231 122 233 116 Q236 110 240 105 Q244 100 250 95',
  'Q256 91 262 87 Q269 84 276 80',
  'M136 109 Q132 106 137 102 Q142 99 148 98 Q155 97 160 93 Q164 88 169 89 Q175 90 180 92',
  'Q185 94 190 94 Q196 94 192 101 Q188 108 187 116 Q186 124 179 127 Q171 130 164 129',
  'Q156 128 151 125 Q147 122 144 117 Q140 113 136 109 Z',
].join(' ');

const BOULDERS_PATH = 'M178 56 l7 -1 3 6 -5 5 -6 -3 Z M192 60 l6 -2 4 5 -4 5 -6 -2 Z';
const WATER_PATH = 'M166 152 q3 -4 6 0 t6 0 t6 0 M166 157 q3 -4 6 0 t6 0 t6 0';
const CENTERLINE_PATH =
  'M30 161 L102 116 L112 86 L158 66 L222 82 L256 72 M222 82 L204 136 L150 146 L102 116 M112 86 L70 48';
const STATIONS = [
  [30, 161],
  [102, 116],
  [112, 86],
  [158, 66],
  [222, 82],
  [256, 72],
  [204, 136],
  [150, 146],
  [70, 48],
];

/** A small cave plan in the map's own colours, for the screen of a new user. */
export function CaveIllustration(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round">
          <Path d={GRID_PATH} stroke={colors.grid} strokeWidth={1} />
          <Path d={WALLS_PATH} stroke={colors.wall} />
          <Path d={BOULDERS_PATH} stroke={colors.wall} strokeWidth={1.1} />
          <Path d={WATER_PATH} stroke={colors.water} strokeWidth={1.2} />
          <G stroke={colors.accent}>
            <Path d={CENTERLINE_PATH} />
            <Path d="M264 66 L290 44" strokeDasharray="3 5" />
            <Circle cx={256} cy={72} r={8} strokeWidth={1.2} />
            <Circle cx={294} cy={41} r={3.5} strokeWidth={1.2} />
          </G>
        </G>
        {STATIONS.map(([x, y]) => (
          <Circle
            key={`${x} ${y}`}
            cx={x}
            cy={y}
            r={3.4}
            fill={colors.accent}
            stroke={colors.mapBackground}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.mapBackground,
  },
}));
