import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconMessage } from '../../../components/iconMessage';
import {
  findTherionDifferences,
  type TherionDifferences,
} from '../../../formats/therion/therionWriter';
import { useAnnouncement } from '../../../hook/useAnnouncement';
import { useAppSelector } from '../../../hook/useStore';
import { selectSettings, selectSurvey } from '../../../redux/selectors';
import { formatCount } from '../../../survey/numberText';

function describeDifferences(differences: TherionDifferences): string[] {
  const { disconnectedShotCount, nameChanges, omittedElementCount } = differences;
  const messages: string[] = [];
  if (disconnectedShotCount > 0) {
    const shots = formatCount(disconnectedShotCount, 'disconnected shot');
    messages.push(`${shots} will be in the file as comments only. Therion cannot draw them.`);
  }
  if (nameChanges.length > 0) {
    const [{ oldName, newName }] = nameChanges;
    const names = formatCount(nameChanges.length, 'station name');
    messages.push(
      `${names} will be changed for Therion: “${oldName}” becomes “${newName}”. The file lists every change.`,
    );
  }
  if (omittedElementCount > 0) {
    const elements = formatCount(omittedElementCount, 'sketch item');
    messages.push(`${elements} will be left out, with no connected station nearby.`);
  }
  return messages;
}

/** Says how the Therion file will differ from the survey, if it does. */
export function TherionNotice(): ReactNode {
  const survey = useAppSelector(selectSurvey);
  const settings = useAppSelector(selectSettings);
  const messages = useMemo(
    () => describeDifferences(findTherionDifferences(survey, settings)),
    [survey, settings],
  );
  useAnnouncement(messages.join(' '));
  if (messages.length === 0) return null;
  return (
    <View style={styles.notice}>
      {messages.map((message) => (
        <IconMessage key={message} icon="warning" color="warning" message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 8, paddingHorizontal: 14, paddingBottom: 12 },
});
