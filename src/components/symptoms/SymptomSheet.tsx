import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useCommandContext } from '../../contexts/AccountContext';
import { useTheme } from '../../contexts/ThemeContext';
import { SYMPTOM_LABELS } from '../../domain/labels';
import { SYMPTOM_TYPES, type SymptomType } from '../../domain/records/events';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { logSymptom } from '../../services/commands/symptomCommands';
import { ActionButton } from '../common/ActionButton';
import { Sheet } from '../common/Sheet';
import { SeverityButtons } from './SeverityButtons';

/** Logs a symptom at the current time in two taps: its type, then its severity. */
export function SymptomSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const context = useCommandContext();
  const showResult = useLogFeedback();
  const { isCompact } = useTheme();
  const [chosenType, setChosenType] = useState<SymptomType | null>(null);

  function openForm(type: SymptomType) {
    onClose();
    navigation.navigate('SymptomForm', { type });
  }

  async function saveSymptom(severity: number) {
    const result = await logSymptom(context, { type: chosenType, severity });
    onClose();
    showResult(result);
  }

  if (chosenType) {
    return (
      <Sheet title={`${SYMPTOM_LABELS[chosenType]}: how severe?`} onClose={onClose}>
        <SeverityButtons onChoose={saveSymptom} />
        <ActionButton
          icon="create-outline"
          label="Add a note or other time"
          onPress={() => openForm(chosenType)}
        />
        <ActionButton
          icon="arrow-back"
          label="Different symptom"
          onPress={() => setChosenType(null)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Which symptom?" onClose={onClose}>
      <View style={[styles.types, !isCompact && styles.grid]}>
        {SYMPTOM_TYPES.map((type) => (
          <ActionButton
            key={type}
            label={SYMPTOM_LABELS[type]}
            style={!isCompact && styles.cell}
            onPress={() => (type === 'other' ? openForm(type) : setChosenType(type))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  types: { gap: SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexBasis: '45%', flexGrow: 1, minHeight: 68 },
});
