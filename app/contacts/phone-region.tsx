import { RegionList } from '../../src/components/contacts/RegionList';

export function PhoneRegionScreen() {
  return <RegionList />;
}
