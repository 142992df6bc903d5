import { SpeakActions } from '../../src/components/emergency/SpeakActions';
import { SpeakView } from '../../src/components/emergency/SpeakView';
import type { ScreenProps } from '../../src/types/navigation';

export function SpeakScreen({ navigation }: ScreenProps<'Speak'>) {
  return (
    <SpeakView onBack={() => navigation.goBack()}>
      <SpeakActions />
    </SpeakView>
  );
}
