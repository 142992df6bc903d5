import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { EventsQuery } from '../../hooks/useEvents';
import { AppText } from './AppText';
import { Notice } from './Notice';

/** Shows a read that is in progress or has failed. A failed read is never shown as empty. */
export function QueryStatus({ query }: { query: Exclude<EventsQuery, { status: 'ready' }> }) {
  const { palette } = useTheme();
  if (query.status === 'failed') {
    return (
      <Notice
        kind="error"
        text="Your records could not be read just now. Nothing has been changed."
        action={{ label: 'Retry', onPress: query.retry }}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={palette.gold} />
      <AppText tone="muted" centered>
        Opening your records…
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ loading: { gap: SPACE.md, padding: SPACE.xl } });
