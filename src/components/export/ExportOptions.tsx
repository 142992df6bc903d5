import { useSyncState } from '../../hooks/useSyncState';
import { isDiaryComplete } from '../../services/completeness';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ProgressMeter } from '../common/ProgressMeter';
import { useDiaryExport } from './useDiaryExport';

const EXPORT_OPTIONS = [
  {
    format: 'csv',
    title: 'Spreadsheet',
    description:
      'Every off period, dose and symptom, with each day’s off time. A CSV file for Excel or Numbers.',
    buttonLabel: 'Export spreadsheet',
    variant: 'primary',
  },
  {
    format: 'json',
    title: 'Complete copy',
    description:
      'Your whole diary, medications, contacts and emergency card. A JSON file for other programs.',
    buttonLabel: 'Export everything',
    variant: 'secondary',
  },
] as const;

export function ExportOptions() {
  const isComplete = useSyncState(isDiaryComplete);
  const { progress, startExport } = useDiaryExport();

  return (
    <>
      {!isComplete && (
        <Notice text="Your diary is still being restored to this phone. A file made now may leave out some entries." />
      )}
      {EXPORT_OPTIONS.map(({ format, title, description, buttonLabel, variant }) => (
        <Card key={format} title={title}>
          <AppText>{description}</AppText>
          <ActionButton
            label={buttonLabel}
            icon="share-outline"
            variant={variant}
            disabled={progress !== null}
            isBusy={progress?.format === format}
            onPress={() => startExport(format)}
          />
          {progress?.format === format && (
            <ProgressMeter label="Making the file" fraction={progress.fraction} />
          )}
        </Card>
      ))}
      <AppText tone="muted">
        Anyone who has the file can read it, so share it only with people you trust.
      </AppText>
    </>
  );
}
