import { memo, type ReactNode } from 'react';

import type { ShotDraft } from '../../survey/draft';
import type { KeyLayer } from '../../survey/draftInput';
import { Key } from './key';
import { BackspaceKey } from './keypads';
import type { ShotFormState } from './useShotForm';

type KeysProps = Pick<ShotFormState, 'pressKey'>;

export const SWAP_KEY_FLEX = 0.85;

export const SwapKey = memo(function SwapKey(
  props: KeysProps & Pick<ShotDraft, 'isSwapped' | 'isSplay'>,
): ReactNode {
  return (
    <Key
      label="Swap From and To"
      icon="swap-horizontal-outline"
      variant="plain"
      isOn={props.isSwapped}
      isDisabled={props.isSplay}
      flex={SWAP_KEY_FLEX}
      onPress={() => props.pressKey({ type: 'swapNames' })}
    />
  );
});

/** The two keys after the names: Splay and Back, or the keys that the letter rows have no room for. */
export const ModeKeys = memo(function ModeKeys(
  props: KeysProps & Pick<ShotDraft, 'isSplay' | 'hasBacksight'> & { layer: KeyLayer },
): ReactNode {
  const { layer, isSplay, hasBacksight, pressKey } = props;
  if (layer !== 'digits') {
    const isLowerCase = layer === 'lowerCase';
    return (
      <>
        <Key
          label="Lower case"
          symbol="abc"
          variant="outlined"
          isOn={isLowerCase}
          onPress={() =>
            pressKey({ type: 'setLayer', layer: isLowerCase ? 'upperCase' : 'lowerCase' })
          }
        />
        <BackspaceKey pressKey={pressKey} />
      </>
    );
  }
  return (
    <>
      <Key
        label="Splay"
        variant="outlined"
        isOn={isSplay}
        onPress={() => pressKey({ type: 'toggleSplay' })}
      />
      <Key
        label="Back"
        variant="outlined"
        isOn={hasBacksight}
        onPress={() => pressKey({ type: 'toggleBacksight' })}
      />
    </>
  );
});
