import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getRegionName } from '../../domain/contacts/regions';
import { formatTextScale } from '../../domain/textScale';
import { usePhoneRegion } from '../../hooks/usePhoneRegion';
import { useSessionState } from '../../hooks/useSessionState';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SettingsSection } from './SettingsSection';
import { ThemeChoice } from './ThemeChoice';

interface SettingsListProps {
  lockSettings: ReactNode;
  signOutButton: ReactNode;
}

export function SettingsList({ lockSettings, signOutButton }: SettingsListProps) {
  const navigation = useNavigation();
  const phoneRegion = usePhoneRegion();
  const textScale = useSessionState((state) => state.appearance.textScale);
  return (
    <>
      <SettingsSection title="Display">
        <ListRow
          icon="text-outline"
          title="Text size"
          detail={formatTextScale(textScale)}
          onPress={() => navigation.navigate('TextSize')}
        />
        <Card>
          <ThemeChoice />
        </Card>
      </SettingsSection>
      <SettingsSection title="Your diary">
        <ListRow
          icon="notifications-outline"
          title="Reminders"
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon="cloud-outline"
          title="Backup"
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="download-outline"
          title="Export"
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="call-outline"
          title="Phone country"
          detail={phoneRegion && getRegionName(phoneRegion)}
          onPress={() => navigation.navigate('PhoneRegion')}
        />
      </SettingsSection>
      <SettingsSection title="Lock">{lockSettings}</SettingsSection>
      <SettingsSection title="Information">
        <ListRow
          icon="information-circle-outline"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </SettingsSection>
      <SettingsSection title="Account">
        {signOutButton}
        <ActionButton
          variant="delete"
          icon="trash-outline"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsSection>
    </>
  );
}
