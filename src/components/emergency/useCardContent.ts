import { usePlatform } from '../../contexts/PlatformContext';
import { createInitialCardFields, type CardContent } from '../../domain/emergency/card';
import { listActiveMedications } from '../../domain/medications/status';
import { useDiary } from '../../hooks/useDiary';
import { useNow } from '../../hooks/useNow';

/** Reads only records that are in memory, so it needs neither network nor sign-in. */
export function useCardContent(): CardContent {
  const { clock } = usePlatform();
  const now = useNow();
  const storedCard = useDiary((state) => state.emergencyCard);
  const displayName = useDiary((state) => state.profile?.displayName);
  const medications = useDiary((state) => state.medications);
  const contacts = useDiary((state) => state.contacts);
  return {
    card: storedCard ?? createInitialCardFields(displayName),
    medications: listActiveMedications(medications, now, clock),
    contacts: contacts.filter((contact) => contact.isEmergency),
  };
}
