import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getRegionName } from '../../domain/contacts/regions';
import { formatTextScale } from '../../domain/textScale';
import { usePhoneRegion } from '../../hooks/usePhoneRegion';
import { useSessionState } from '../../hooks/useSessionState';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { SettingsLink } from './SettingsLink';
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
        <SettingsLink
          route="TextSize"
          icon="text-outline"
          title="Text size"
          detail={formatTextScale(textScale)}
        />
        <Card>
          <ThemeChoice />
        </Card>
      </SettingsSection>
      <SettingsSection title="Your diary">
        <SettingsLink route="Reminders" icon="notifications-outline" title="Reminders" />
        <SettingsLink route="Backup" icon="cloud-outline" title="Backup" />
        <SettingsLink route="Export" icon="download-outline" title="Export" />
        <SettingsLink
          route="PhoneRegion"
          icon="call-outline"
          title="Phone country"
          detail={phoneRegion && getRegionName(phoneRegion)}
        />
      </SettingsSection>
      <SettingsSection title="Lock">{lockSettings}</SettingsSection>
      <SettingsSection title="Information">
        <SettingsLink route="About" icon="information-circle-outline" title="About" />
        <SettingsLink route="Privacy" icon="shield-checkmark-outline" title="Privacy" />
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
