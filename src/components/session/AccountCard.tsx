import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useSessionRecord } from '../../hooks/useSessionState';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

export function AccountCard() {
  const { identity } = useSessionRecord();
  const { palette, isCompact } = useTheme();
  return (
    <Card style={styles.card}>
      {!isCompact && <Icon name="person-circle-outline" size={52} color={palette.gold} />}
      <View style={styles.text}>
        <AppText variant="heading">{identity.displayName}</AppText>
        <AppText variant="caption" tone="muted" style={styles.idLabel}>
          Account ID
        </AppText>
        <AppText variant="label" tone="gold" selectable>
          {identity.accountId}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  idLabel: { marginTop: SPACE.xs },
});
