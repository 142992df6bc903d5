import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { SUMMARY_TEXT } from '../../domain/summary/wording';
import { formatDayRange } from '../../domain/time/format';
import { renderReportHtml } from '../../services/report/renderReportHtml';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import type { SectionProps } from './sectionProps';

type ReportAction = 'print' | 'share';

interface ReportSheetProps extends SectionProps {
  onClose: () => void;
}

export function ReportSheet({ summary, onClose }: ReportSheetProps) {
  const navigation = useNavigation();
  const { documents, feedback } = usePlatform();
  const [pendingAction, setPendingAction] = useState<ReportAction | null>(null);
  const [error, setError] = useState<string | null>(null);
  const { range } = summary;

  function showError(message: string) {
    setError(message);
    feedback.announce(message);
  }

  async function outputReport(action: ReportAction) {
    setError(null);
    setPendingAction(action);
    try {
      const reportHtml = renderReportHtml(summary);
      const outcome =
        action === 'print'
          ? await documents.printHtml(reportHtml)
          : await documents.sharePdf(reportHtml, `daytide-report-${range.from}-to-${range.to}.pdf`);
      if (outcome === 'unavailable') showError('This phone cannot share files. Use Print instead.');
    } catch (cause) {
      console.warn(`Report action "${action}" failed:`, cause);
      showError(
        'The report could not be made. Check that your phone has free space, then try again.',
      );
    } finally {
      setPendingAction(null);
    }
  }

  function openExport() {
    onClose();
    navigation.navigate('Export');
  }

  return (
    <Sheet title="Report for your doctor" onClose={onClose}>
      <AppText>{formatDayRange(range)}: your figures, charts, medications and questions.</AppText>
      {summary.isIncomplete && <Notice text={SUMMARY_TEXT.incomplete} />}
      <ActionButton
        variant="primary"
        icon="print-outline"
        label="Print"
        isBusy={pendingAction === 'print'}
        disabled={pendingAction !== null}
        onPress={() => outputReport('print')}
      />
      <ActionButton
        icon="share-outline"
        label="Share as PDF"
        isBusy={pendingAction === 'share'}
        disabled={pendingAction !== null}
        onPress={() => outputReport('share')}
      />
      {error !== null && <Notice kind="error" text={error} />}
      <ListRow
        icon="download-outline"
        title="Export all my records"
        detail="For a spreadsheet, or to keep"
        onPress={openExport}
      />
    </Sheet>
  );
}
