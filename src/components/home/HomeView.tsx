import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { DoseButton } from './DoseButton';
import { ForgottenOffCard } from './ForgottenOffCard';
import { NextDoseCard } from './NextDoseCard';
import { OffButton } from './OffButton';
import { OffStatusRow } from './OffStatusRow';
import { TodaySection } from './TodaySection';

interface HomeViewProps {
  /** Parts from other areas, shown between the next dose and today's timeline. */
  children: ReactNode;
}

/** Holds no state: each part subscribes to what it shows, so a log re-renders only that part. */
export function HomeView({ children }: HomeViewProps) {
  const navigation = useNavigation();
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
      <OffStatusRow />
      <ActionButton
        variant="danger"
        icon="id-card-outline"
        label="Emergency card"
        onPress={() => navigation.navigate('EmergencyCard')}
      />
      <ForgottenOffCard />
      <NextDoseCard />
      {children}
      <TodaySection />
    </Page>
  );
}

const styles = StyleSheet.create({
  mainButtons: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
});
