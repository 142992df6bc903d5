import { describeOtherDoses, describeUnstatedDays } from '../../domain/summary/descriptions';
import {
  listEarlierAverages,
  listLatestAverages,
  listLoggingFigures,
} from '../../domain/summary/figures';
import { SUMMARY_TEXT } from '../../domain/summary/wording';
import { Card } from '../common/Card';
import { Caption } from './Caption';
import { EarlierAverages } from './EarlierAverages';
import { FigureRow } from './FigureRow';
import type { SectionProps } from './sectionProps';

export function OffAverages({ summary }: SectionProps) {
  return (
    <Card title={`${SUMMARY_TEXT.selfRecorded} off time`}>
      <FigureRow figures={listLatestAverages(summary)} tone="off" />
      <EarlierAverages averages={listEarlierAverages(summary)} />
    </Card>
  );
}

export function LoggingFigures({ summary }: SectionProps) {
  return (
    <Card>
      <FigureRow figures={listLoggingFigures(summary)} />
      <Caption text={`${describeOtherDoses(summary)}\n${describeUnstatedDays(summary)}`} />
    </Card>
  );
}
