import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { MissingValue } from './MissingValue';

interface CardEntryProps {
  label: string;
  value: string | null;
  /** Shows the value in heading type. */
  isProminent?: boolean;
  /** Further lines below the value. */
  children?: ReactNode;
}

export function CardEntry({ label, value, isProminent, children }: CardEntryProps) {
  return (
    <View accessible testID={`card-entry-${label}`}>
      <AppText variant="caption" tone="gold" bold>
        {label}
      </AppText>
      {value ? (
        <AppText variant={isProminent ? 'heading' : 'body'}>{value}</AppText>
      ) : (
        <MissingValue />
      )}
      {children}
    </View>
  );
}
