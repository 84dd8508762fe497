import { type ReactNode, useMemo } from 'react';

import type { Palette } from '../../../assets/theme';
import { StrokePath } from '../../../components/strokePath';
import { Thumbnail } from '../../../components/thumbnail';
import { buildLoopThumbnail } from '../../../drawing/loopThumbnail';
import { useTheme } from '../../../hook/useTheme';
import type { Loop } from '../../../survey/loops';
import type { Shot } from '../../../survey/types';

interface LoopThumbnailProps {
  loop: Loop;
  color: keyof Palette;
  /** Its leg is drawn heavier. */
  suspectShot: Shot | undefined;
}

export function LoopThumbnail({ loop, color, suspectShot }: LoopThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const paths = useMemo(() => buildLoopThumbnail(loop, suspectShot), [loop, suspectShot]);
  return (
    <Thumbnail>
      <StrokePath data={paths.branches} color={colors.accent} width={1} />
      <StrokePath data={paths.gap} color={colors.text} width={1} isDashed />
      <StrokePath data={paths.loop} color={colors[color]} width={2.2} />
      <StrokePath data={paths.suspect} color={colors[color]} width={5} />
    </Thumbnail>
  );
}
