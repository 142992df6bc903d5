import { useNavigation } from '@react-navigation/native';

import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface SettingsLinkProps {
  route: 'TextSize' | 'Reminders' | 'Backup' | 'Export' | 'PhoneRegion' | 'About' | 'Privacy';
  icon: IconName;
  title: string;
  detail?: string | null;
}

export function SettingsLink({ route, ...props }: SettingsLinkProps) {
  const navigation = useNavigation();
  return <ListRow {...props} onPress={() => navigation.navigate(route)} />;
}
