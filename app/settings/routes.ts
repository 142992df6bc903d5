import type { RouteTable } from '../../src/types/navigation';
import { AboutScreen } from './about';
import { AccountDeletedScreen } from './account-deleted';
import { BackupScreen } from './backup';
import { DeleteAccountScreen } from './delete-account';
import { ExportScreen } from './export';
import { PrivacyScreen } from './privacy';
import { RemindersScreen } from './reminders';
import { SettingsScreen } from './settings';
import { TextSizeScreen } from './text-size';

export const SETTINGS_ROUTES: RouteTable = {
  Settings: SettingsScreen,
  TextSize: TextSizeScreen,
  Reminders: RemindersScreen,
  Backup: BackupScreen,
  Export: ExportScreen,
  About: AboutScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
  AccountDeleted: AccountDeletedScreen,
};
