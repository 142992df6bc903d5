import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { compareMedications, getMedicationStatus } from '../../domain/medications/status';
import { useDiary } from '../../hooks/useDiary';
import { useHasReferenceData } from '../../hooks/useHasReferenceData';
import { useToday } from '../../hooks/useNow';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { SectionHeading } from '../common/SectionHeading';
import { StackPage } from '../common/StackPage';
import { MedicationRow } from './MedicationRow';

const TITLE = 'Medications';

const SECTIONS = [
  { status: 'active', title: 'Current' },
  { status: 'upcoming', title: 'Starting later' },
  { status: 'stopped', title: 'Stopped' },
] as const;

interface MedicationListProps {
  /** Shown below the list when there are medications. */
  listFooter: ReactNode;
}

export function MedicationList({ listFooter }: MedicationListProps) {
  const navigation = useNavigation();
  const { palette } = useTheme();
  const today = useToday();
  const isRestoring = !useHasReferenceData();
  const medications = useDiary((state) => state.medications)
    .filter((medication) => !medication.deleted)
    .sort(compareMedications);
  const openForm = (medicationId?: string) =>
    navigation.navigate('MedicationForm', { medicationId });
  const addAction = { label: 'Add medication', onPress: () => openForm() };

  if (medications.length === 0) {
    return (
      <StackPage title={TITLE}>
        {isRestoring && <Notice text="Any medications in your backup are still on their way." />}
        <EmptyState
          icon="pill"
          title="No medications yet"
          hint="Add each one with its times. A dose then takes one tap to log."
          action={addAction}
        />
      </StackPage>
    );
  }

  return (
    <StackPage title={TITLE} footer={<ActionButton variant="primary" icon="add" {...addAction} />}>
      {SECTIONS.map(({ status, title }) => {
        const members = medications.filter((item) => getMedicationStatus(item, today) === status);
        return (
          <Fragment key={status}>
            {members.length > 0 && <SectionHeading title={title} />}
            {members.map((medication) => (
              <MedicationRow
                key={medication.id}
                medication={medication}
                status={status}
                onPress={() => openForm(medication.id)}
              />
            ))}
          </Fragment>
        );
      })}
      <View style={[styles.listFooter, { borderColor: palette.divider }]}>{listFooter}</View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  listFooter: { marginTop: SPACE.md, paddingTop: SPACE.xl, borderTopWidth: 1 },
});
