import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

interface CollapsibleCardProps {
  title: string;
  /** Renders a plain card, with no control. */
  isAlwaysExpanded: boolean;
  children: ReactNode;
}

export function CollapsibleCard({ title, isAlwaysExpanded, children }: CollapsibleCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isAlwaysExpanded) return <Card title={title}>{children}</Card>;
  return (
    <Card>
      <Tappable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Extends over the card's padding, so that the whole collapsed card is the target.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    margin: -SPACE.lg,
    padding: SPACE.lg,
  },
  title: { flex: 1 },
});
