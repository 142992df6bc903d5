import { useNavigation } from '@react-navigation/native';

import { SUMMARY_TEXT } from '../../domain/summary/wording';
import { formatDayRange } from '../../domain/time/format';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import type { SectionProps } from './sectionProps';

export type ReportAction = 'print' | 'share';

interface ReportSheetProps extends SectionProps {
  onChoose: (action: ReportAction) => unknown;
  onClose: () => void;
}

export function ReportSheet({ summary, onChoose, onClose }: ReportSheetProps) {
  const navigation = useNavigation();
  const { range } = summary;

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
        onPress={() => onChoose('print')}
      />
      <ActionButton icon="share-outline" label="Share as PDF" onPress={() => onChoose('share')} />
      <ListRow
        icon="download-outline"
        title="Export all my records"
        detail="For a spreadsheet, or to keep"
        onPress={openExport}
      />
    </Sheet>
  );
}
