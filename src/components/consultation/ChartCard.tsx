import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';
import { Caption } from './Caption';

interface ChartCardProps {
  title: string;
  note?: string;
  children: (isTable: boolean) => ReactNode;
}

/** A card that switches between a chart and its table. The switch is above both, so it stays put. */
export function ChartCard({ title, note, children }: ChartCardProps) {
  const { isCompact } = useTheme();
  const [isTable, setIsTable] = useState(false);
  const label = isTable ? 'Chart' : 'Table';
  return (
    <Card>
      <View style={[styles.header, isCompact && styles.wrapping]}>
        <SectionHeading title={title} />
        <ActionButton
          label={label}
          accessibleLabel={`${title}: ${label}`}
          icon={isTable ? 'stats-chart-outline' : 'list-outline'}
          onPress={() => setIsTable(!isTable)}
        />
      </View>
      {children(isTable)}
      {note !== undefined && <Caption text={note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  wrapping: { flexWrap: 'wrap' },
});
