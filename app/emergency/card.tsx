import { EditCardButton } from '../../src/components/emergency/EditCardButton';
import { EmergencyCardView } from '../../src/components/emergency/EmergencyCardView';
import { WalletCardActions } from '../../src/components/emergency/WalletCardActions';
import type { ScreenProps } from '../../src/types/navigation';

export function EmergencyCardScreen({ navigation }: ScreenProps<'EmergencyCard'>) {
  return (
    <EmergencyCardView
      onBack={() => navigation.goBack()}
      onSpeak={() => navigation.navigate('Speak')}
      headerActions={<EditCardButton />}
    >
      <WalletCardActions />
    </EmergencyCardView>
  );
}
