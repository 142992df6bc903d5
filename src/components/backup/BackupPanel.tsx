import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getLocalDay, getLocalTime } from '../../domain/time/calendar';
import { formatRelativeDay } from '../../domain/time/format';
import { useToday } from '../../hooks/useNow';
import { useSyncState } from '../../hooks/useSyncState';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SectionHeading } from '../common/SectionHeading';
import { BackupAction } from './BackupAction';
import { describeBackup, listPendingLabels } from './backupText';
import { RestoreNotice } from './RestoreNotice';

function useLastBackupText(): string {
  const { clock } = usePlatform();
  const today = useToday();
  const instant = useSyncState((state) => state.lastSyncedAt);
  if (instant === null) return 'Not yet on this phone';
  const day = formatRelativeDay(getLocalDay(instant, clock), today);
  return `${day} at ${getLocalTime(instant, clock)}`;
}

export function BackupPanel() {
  const { palette, isCompact } = useTheme();
  const state = useSyncState((syncState) => syncState);
  const lastBackupText = useLastBackupText();
  const { icon, title, explanation } = describeBackup(state);
  const pendingLabels = listPendingLabels(state.pendingCountByEntity);
  return (
    <>
      <Card>
        <View style={[styles.heading, !isCompact && styles.row]}>
          <Icon name={icon} size={36} color={palette.gold} />
          <SectionHeading title={title} />
        </View>
        <AppText>{explanation}</AppText>
        <BackupAction />
      </Card>
      {pendingLabels.length > 0 && (
        <Card title="Waiting to be backed up">
          {pendingLabels.map((label) => (
            <AppText key={label}>{label}</AppText>
          ))}
        </Card>
      )}
      <RestoreNotice />
      {state.blocker !== 'account-deleted' && (
        <Card title="Last backup">
          <AppText>{lastBackupText}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center' },
});
