import { memo, type ReactNode } from 'react';

import { Key, KeyRow } from './key';
import type { ShotFormState } from './useShotForm';

type KeysProps = Pick<ShotFormState, 'pressKey'>;

interface DigitPadProps extends KeysProps {
  /** A name has no sign, so the ± key opens the letters instead. */
  isForName: boolean;
  submitLabel: string;
  onSubmit(): void;
}

/** Seven columns are the most that keep a key 48 pt wide on a 360 pt screen. */
const UPPER_CASE_ROWS = ['ABCDEFG', 'HIJKLMN', 'OPQRSTU', 'VWXYZ-'];
const LOWER_CASE_ROWS = ['abcdefg', 'hijklmn', 'opqrstu', 'vwxyz_'];
const CHARACTER_LABELS: Record<string, string | undefined> = {
  '.': 'Decimal point',
  '-': 'Hyphen',
  _: 'Underscore',
};

function CharacterKeys({ characters, pressKey }: KeysProps & { characters: string }): ReactNode {
  return Array.from(characters, (character) => (
    <Key
      key={character}
      label={CHARACTER_LABELS[character] ?? character}
      symbol={character}
      onPress={() => pressKey({ type: 'typeCharacter', character })}
    />
  ));
}

export function BackspaceKey({ pressKey }: KeysProps): ReactNode {
  return (
    <Key
      label="Backspace"
      icon="backspace-outline"
      onPress={() => pressKey({ type: 'deleteCharacter' })}
      onLongPress={() => pressKey({ type: 'clearField' })}
    />
  );
}

/** The form's last three rows. */
export const DigitPad = memo(function DigitPad(props: DigitPadProps): ReactNode {
  const { isForName, submitLabel, pressKey, onSubmit } = props;
  return (
    <>
      <KeyRow>
        <CharacterKeys characters="123" pressKey={pressKey} />
        {isForName ? (
          <Key
            label="Letters"
            symbol="ABC"
            onPress={() => pressKey({ type: 'setLayer', layer: 'upperCase' })}
          />
        ) : (
          <Key label="Change sign" symbol="±" onPress={() => pressKey({ type: 'toggleSign' })} />
        )}
        <BackspaceKey pressKey={pressKey} />
      </KeyRow>
      <KeyRow>
        <CharacterKeys characters="456." pressKey={pressKey} />
        <Key label="Next" onPress={() => pressKey({ type: 'focusNext' })} />
      </KeyRow>
      <KeyRow>
        <CharacterKeys characters="7890" pressKey={pressKey} />
        <Key label={submitLabel} variant="primary" onPress={onSubmit} />
      </KeyRow>
    </>
  );
});

/** Replaces the readings and the digits, which gives the letters four rows. */
export const LetterPad = memo(function LetterPad({
  isLowerCase,
  pressKey,
}: KeysProps & { isLowerCase: boolean }): ReactNode {
  const digitsKey = (
    <Key
      label="Digits"
      symbol="123"
      variant="outlined"
      onPress={() => pressKey({ type: 'setLayer', layer: 'digits' })}
    />
  );
  const rows = isLowerCase ? LOWER_CASE_ROWS : UPPER_CASE_ROWS;
  return rows.map((characters, rowIndex) => (
    <KeyRow key={characters}>
      {/* At the left, so that a double tap lands on a digit and never on Add. */}
      {rowIndex === rows.length - 1 && digitsKey}
      <CharacterKeys characters={characters} pressKey={pressKey} />
    </KeyRow>
  ));
});
