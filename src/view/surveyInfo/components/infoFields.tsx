import { type ReactNode, type RefObject, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormSection } from '../../../components/formSection';
import { type Choice, SegmentedControl } from '../../../components/segmentedControl';
import { TextField } from '../../../components/textField';
import { UnitsControl } from '../../../components/unitsControl';
import type { DeclinationDirection, FormErrors, FormValues } from '../formValues';
import { DateField } from './dateField';

const DIRECTION_CHOICES: Choice<DeclinationDirection>[] = [
  { value: 'east', label: 'East' },
  { value: 'west', label: 'West' },
];

interface InfoFieldsProps {
  values: FormValues;
  errors: FormErrors;
  nameRef: RefObject<TextInput | null>;
  declinationRef: RefObject<TextInput | null>;
  onChange(fields: Partial<FormValues>): void;
}

export function InfoFields(props: InfoFieldsProps): ReactNode {
  const { values, errors, nameRef, declinationRef, onChange } = props;
  const caveNameRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        ref={nameRef}
        label="Survey name"
        placeholder="Required"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => onChange({ name })}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => caveNameRef.current?.focus()}
      />
      <TextField
        ref={caveNameRef}
        label="Cave name"
        value={values.caveName}
        onChangeText={(caveName) => onChange({ caveName })}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField value={values.date} onChange={(date) => onChange({ date })} />

      <FormSection title="Units" description="As marked on your tape, compass and clinometer.">
        <UnitsControl
          lengthUnit={values.lengthUnit}
          angleUnit={values.angleUnit}
          onChange={onChange}
        />
      </FormSection>

      <FormSection
        title="Magnetic north"
        description="How far the compass points east or west of true north. It corrects every azimuth, and you can set it later."
      >
        <TextField
          ref={declinationRef}
          label="Declination (°)"
          value={values.declination}
          error={errors.declination}
          onChangeText={(declination) => onChange({ declination })}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          trailing={
            <SegmentedControl
              label="Declination direction"
              choices={DIRECTION_CHOICES}
              value={values.declinationDirection}
              onChange={(declinationDirection) => onChange({ declinationDirection })}
            />
          }
        />
      </FormSection>

      <FormSection title="The trip">
        <TextField
          label="Team"
          placeholder="One name on each line"
          value={values.team}
          onChangeText={(team) => onChange({ team })}
          autoCapitalize="words"
          autoCorrect={false}
          multiline
        />
        <TextField
          label="Instruments"
          value={values.instruments}
          onChangeText={(instruments) => onChange({ instruments })}
          returnKeyType="done"
        />
        <TextField
          label="Notes"
          value={values.notes}
          onChangeText={(notes) => onChange({ notes })}
          multiline
        />
      </FormSection>
    </>
  );
}
