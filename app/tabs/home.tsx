import { useState } from 'react';

import { ActionButton } from '../../src/components/common/ActionButton';
import { HomeView } from '../../src/components/home/HomeView';
import { SymptomSheet } from '../../src/components/symptoms/SymptomSheet';

function SymptomButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionButton icon="pulse-outline" label="Symptom" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SymptomSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function HomeScreen() {
  return (
    <HomeView>
      <SymptomButton />
    </HomeView>
  );
}
