import { usePlatform } from '../contexts/PlatformContext';
import { resolvePhoneRegion, type PhoneRegion } from '../domain/input/phone';
import { useDiary } from './useDiary';

/** Returns the region in which a number without a country code is read. */
export function usePhoneRegion(): PhoneRegion | null {
  const { system } = usePlatform();
  const chosenRegion = useDiary((state) => state.profile?.phoneRegion ?? null);
  return resolvePhoneRegion(chosenRegion, system.getRegion());
}
