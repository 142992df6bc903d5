import { formatCount } from '../../domain/labels';
import type { EntityName } from '../../domain/records/entities';
import { formatMonth } from '../../domain/time/format';
import { isDiaryComplete } from '../../services/completeness';
import type { SyncBlocker, SyncState } from '../../types/sync';
import type { IconName } from '../common/Icon';

interface BackupStatus {
  icon: IconName;
  title: string;
  explanation: string;
}

const BLOCKER_STATUSES: Record<SyncBlocker, BackupStatus> = {
  unreachable: {
    icon: 'cloud-offline-outline',
    title: 'No connection',
    explanation:
      'Daytide cannot reach your backup. Your records are saved on this phone, and it will keep trying.',
  },
  'sign-in-required': {
    icon: 'key-outline',
    title: 'Backup is paused',
    explanation:
      'Your sign-in has expired. Your records are saved on this phone. Sign in again to back them up.',
  },
  'account-deleted': {
    icon: 'alert-circle-outline',
    title: 'Backup has ended',
    explanation: 'This account was deleted. These records are now only on this phone.',
  },
  'storage-failure': {
    icon: 'alert-circle-outline',
    title: 'Your phone may be full',
    explanation: 'Daytide could not use this phone’s storage. Free some space, then try again.',
  },
  'newer-format': {
    icon: 'arrow-up-circle-outline',
    title: 'Update Daytide',
    explanation:
      'Some records were made with a newer version. They are safe in your backup, and will appear when you update.',
  },
};

const PENDING_LABELS: Record<EntityName, (count: number) => string> = {
  doseLogs: (count) => formatCount(count, 'dose'),
  offPeriods: (count) => formatCount(count, 'off period'),
  symptoms: (count) => formatCount(count, 'symptom'),
  noOffDays: (count) => `${formatCount(count, 'day')} with no off time`,
  medications: (count) => formatCount(count, 'medication'),
  contacts: (count) => formatCount(count, 'contact'),
  doctorQuestions: (count) => `${formatCount(count, 'question')} for your doctor`,
  emergencyCard: () => 'Your emergency card',
  profile: () => 'Your settings',
};

export function listPendingLabels(counts: SyncState['pendingCountByEntity']): string[] {
  return Object.entries(PENDING_LABELS).flatMap(([entity, getLabel]) => {
    const count = counts[entity as EntityName];
    return count ? [getLabel(count)] : [];
  });
}

export function describeDamage(damagedMonths: SyncState['damagedMonths']): string {
  const monthNames = damagedMonths.map(formatMonth).join(', ');
  return `Some records for ${monthNames} could not be read on this phone. They will be restored from your backup.`;
}

export function describeBackup(state: SyncState): BackupStatus {
  if (state.blocker) return BLOCKER_STATUSES[state.blocker];
  if (state.refusedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      title: `${formatCount(state.refusedCount, 'record')} not accepted`,
      explanation:
        'Nothing is lost from this phone, and Daytide will keep trying. Updating the app may help.',
    };
  }
  if (state.pendingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      title: 'Backing up',
      explanation: 'Your records are saved on this phone. You can carry on as usual.',
    };
  }
  if (!isDiaryComplete(state)) {
    return {
      icon: 'cloud-download-outline',
      title: 'Copying to this phone',
      explanation: 'If you close Daytide, it carries on the next time you open it.',
    };
  }
  return {
    icon: 'cloud-done-outline',
    title: 'Everything is backed up',
    explanation: 'If you change phones, sign in and your diary comes back.',
  };
}
