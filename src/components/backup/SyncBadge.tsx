import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCount } from '../../domain/labels';
import { useSyncState } from '../../hooks/useSyncState';
import { isDiaryComplete } from '../../services/completeness';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { useSustainedFlag } from './useSustainedFlag';

const MAX_DISPLAYED_COUNT = 999;

interface BadgeContent {
  icon: IconName;
  label: string;
  countText?: string;
}

function useBadgeContent(): BadgeContent | null {
  const pendingCount = useSyncState((state) => state.pendingCount);
  const blocker = useSyncState((state) => state.blocker);
  const isRestoring = !useSyncState(isDiaryComplete);
  const isUploadSlow = useSustainedFlag(pendingCount > 0);
  const isRestoreSlow = useSustainedFlag(isRestoring);

  if (pendingCount > 0 && (isUploadSlow || blocker !== null)) {
    return {
      icon: 'cloud-upload-outline',
      label: `${formatCount(pendingCount, 'record')} not backed up`,
      countText: pendingCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : `${pendingCount}`,
    };
  }
  if (blocker !== null && blocker !== 'unreachable') {
    return { icon: 'alert-circle-outline', label: 'Backup needs attention' };
  }
  return isRestoreSlow ? { icon: 'cloud-download-outline', label: 'Restoring your diary' } : null;
}

export function SyncBadge() {
  const navigation = useNavigation();
  const { palette } = useTheme();
  const content = useBadgeContent();
  if (!content) return null;
  return (
    <Tappable
      aria-label={content.label}
      onPress={() => navigation.navigate('Backup')}
      style={[styles.badge, { backgroundColor: palette.goldTint, borderColor: palette.cardBorder }]}
    >
      <Icon name={content.icon} size={24} color={palette.gold} />
      {content.countText !== undefined && (
        <AppText variant="caption" tone="gold" bold maxScale={1.15}>
          {content.countText}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
