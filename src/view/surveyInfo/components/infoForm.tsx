import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ActionButton } from '../../../components/actionButton';
import { DiscardDialog } from '../../../components/discardDialog';
import { Footer } from '../../../components/footer';
import { ScrollColumn } from '../../../components/scrollColumn';
import { areUnitsEqual, type UnitChangeMode } from '../../../survey/infoEdits';
import type { Survey, SurveyDetails } from '../../../survey/types';
import { createFormValues, parseFormValues } from '../formValues';
import { InfoFields } from './infoFields';
import { UnitChangeDialog } from './unitChangeDialog';

interface InfoFormProps {
  initialDetails: SurveyDetails;
  /** The survey whose shots a change of units affects. Absent for a new survey. */
  survey?: Survey;
  /** Stores `details` and leaves the screen. Called at most once. */
  onSave(details: SurveyDetails, unitChangeMode: UnitChangeMode): void;
}

export function InfoForm({ initialDetails, survey, onSave }: InfoFormProps): ReactNode {
  const navigation = useNavigation();
  const [initialValues] = useState(() => createFormValues(initialDetails));
  const [values, setValues] = useState(initialValues);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isConfirmingUnits, setIsConfirmingUnits] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);
  const nameRef = useRef<TextInput>(null);
  const declinationRef = useRef<TextInput>(null);
  const { details, errors } = parseFormValues(values, initialDetails.declination);

  usePreventRemove(!shallowEqual(values, initialValues), ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isSavedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function save(unitChangeMode: UnitChangeMode): void {
    // The button stays on screen during the transition, and a second tap must not save again.
    if (!details || isSavedRef.current) return;
    isSavedRef.current = true;
    setIsConfirmingUnits(false);
    onSave(details, unitChangeMode);
  }

  function submit(): void {
    if (!details) {
      setAreErrorsShown(true);
      (errors.name ? nameRef : declinationRef).current?.focus();
    } else if (survey?.shots.length && !areUnitsEqual(survey.info, details)) {
      Keyboard.dismiss();
      setIsConfirmingUnits(true);
    } else {
      save('convert');
    }
  }

  return (
    <>
      <ScrollColumn>
        <InfoFields
          values={values}
          errors={areErrorsShown ? errors : {}}
          nameRef={nameRef}
          declinationRef={declinationRef}
          onChange={(fields) => setValues((current) => ({ ...current, ...fields }))}
        />
      </ScrollColumn>
      <Footer>
        <ActionButton label="Save" onPress={submit} style={styles.saveButton} />
      </Footer>
      {isConfirmingUnits && survey && (
        <UnitChangeDialog
          survey={survey}
          newUnits={values}
          onConfirm={save}
          onCancel={() => setIsConfirmingUnits(false)}
        />
      )}
      {blockedAction && (
        <DiscardDialog blockedAction={blockedAction} onClose={() => setBlockedAction(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
