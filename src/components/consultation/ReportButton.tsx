import { useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useToaster } from '../../contexts/ToastContext';
import { renderReportHtml } from '../../services/report/renderReportHtml';
import { ActionButton } from '../common/ActionButton';
import { ReportSheet, type ReportAction } from './ReportSheet';
import type { SectionProps } from './sectionProps';

const UNAVAILABLE_MESSAGE = 'This phone cannot share files. Use Print instead.';
const FAILURE_MESSAGE =
  'The report could not be made. Check that your phone has free space, then try again.';

export function ReportButton({ summary }: SectionProps) {
  const { documents } = usePlatform();
  const toaster = useToaster();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const { range } = summary;

  async function outputReport(action: ReportAction) {
    // On iOS, an open sheet would cover the system's print or share dialog.
    setIsSheetOpen(false);
    setIsBusy(true);
    toaster.dismiss();
    try {
      const reportHtml = renderReportHtml(summary);
      const outcome =
        action === 'print'
          ? await documents.printHtml(reportHtml)
          : await documents.sharePdf(reportHtml, `daytide-report-${range.from}-to-${range.to}.pdf`);
      if (outcome === 'unavailable') toaster.showError(UNAVAILABLE_MESSAGE);
    } catch (cause) {
      console.warn(`Report action "${action}" failed:`, cause);
      toaster.showError(FAILURE_MESSAGE);
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <>
      <ActionButton label="Print or share" isBusy={isBusy} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReportSheet
          summary={summary}
          onChoose={outputReport}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
