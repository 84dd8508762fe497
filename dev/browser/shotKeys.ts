/** The text to type in each field, in entry order. An omitted field keeps its text. */
export interface ShotText {
  from?: string;
  to?: string;
  length?: number | string;
  azimuth?: number | string;
  inclination?: number | string;
  backAzimuth?: number | string;
  backInclination?: number | string;
}

export interface FieldKeys {
  /** The field's accessible name. */
  label: string;
  /** The accessible names of the keys that replace the text of the selected field. */
  keyNames: string[];
}

const FIELD_LABELS: Record<keyof ShotText, string> = {
  from: 'From',
  to: 'To',
  length: 'Length',
  azimuth: 'Azimuth',
  inclination: 'Inclination',
  backAzimuth: 'Back azimuth',
  backInclination: 'Back inclination',
};

/** Supports digits, a point, a minus sign and upper-case letters. */
export function getKeyNames(text: string): string[] {
  return (text.match(/[A-Z]+|./g) ?? []).flatMap((token) => {
    if (/[A-Z]/.test(token)) return ['Letters', ...token, 'Digits'];
    return { '.': 'Decimal point', '-': 'Change sign' }[token] ?? token;
  });
}

export function getFieldKeys(shot: ShotText): FieldKeys[] {
  return (Object.keys(FIELD_LABELS) as (keyof ShotText)[])
    .filter((field) => shot[field] !== undefined)
    .map((field) => {
      const text = String(shot[field]);
      const isName = field === 'from' || field === 'to';
      const clearingKeys = isName || text === '' ? ['Backspace'] : [];
      return { label: FIELD_LABELS[field], keyNames: [...clearingKeys, ...getKeyNames(text)] };
    });
}
