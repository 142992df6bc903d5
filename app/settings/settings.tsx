import { StackPage } from '../../src/components/common/StackPage';
import { AccountCard } from '../../src/components/session/AccountCard';
import { QuickUnlockSettings } from '../../src/components/session/QuickUnlockSettings';
import { SignOutButton } from '../../src/components/session/SignOutButton';
import { SettingsList } from '../../src/components/settings/SettingsList';

export function SettingsScreen() {
  return (
    <StackPage title="Settings">
      <AccountCard />
      <SettingsList lockSettings={<QuickUnlockSettings />} signOutButton={<SignOutButton />} />
    </StackPage>
  );
}
