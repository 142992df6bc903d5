import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { DoseButton } from './DoseButton';
import { ForgottenOffCard } from './ForgottenOffCard';
import { NextDoseCard } from './NextDoseCard';
import { NoOffDayButton } from './NoOffDayButton';
import { OffButton } from './OffButton';
import { OffStatusRow } from './OffStatusRow';
import { TodaySection } from './TodaySection';

interface HomeViewProps {
  /** Shown above today's timeline, where it cannot move a logging button. */
  notice: ReactNode;
  onLogSymptom: () => void;
}

/** Holds no state: each part subscribes to what it shows, so a log re-renders only that part. */
export const HomeView = memo(function HomeView({ notice, onLogSymptom }: HomeViewProps) {
  const navigation = useNavigation();
  const { isCompact } = useTheme();
  return (
    <Page>
      <View style={styles.mainButtons}>
        <View style={styles.column}>
          <OffButton />
        </View>
        <View style={styles.column}>
          <DoseButton />
        </View>
      </View>
      {!isCompact && <OffStatusRow />}
      <ActionButton
        variant="danger"
        icon="id-card-outline"
        label="Emergency card"
        onPress={() => navigation.navigate('EmergencyCard')}
      />
      {/* With large text, this row would push the emergency button beneath the toast. */}
      {isCompact && <OffStatusRow />}
      <ForgottenOffCard />
      <NextDoseCard />
      <View style={styles.secondaryButtons}>
        <ActionButton
          icon="pulse-outline"
          label="Symptom"
          onPress={onLogSymptom}
          style={styles.secondaryButton}
        />
        <NoOffDayButton style={styles.secondaryButton} />
      </View>
      {notice}
      <TodaySection />
    </Page>
  );
});

const styles = StyleSheet.create({
  mainButtons: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
  secondaryButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  secondaryButton: { flexGrow: 1, maxWidth: '100%' },
});
