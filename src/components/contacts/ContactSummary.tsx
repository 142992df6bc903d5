import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatPhone } from '../../domain/input/phone';
import type { Contact } from '../../domain/records/contact';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SectionHeading } from '../common/SectionHeading';

interface ContactSummaryProps {
  contact: Contact;
}

export function ContactSummary({ contact }: ContactSummaryProps) {
  const { palette, isCompact } = useTheme();
  return (
    <View>
      <SectionHeading title={contact.name} />
      <View style={styles.details}>
        {contact.relation ? <AppText tone="muted">{contact.relation}</AppText> : null}
        <AppText tone="muted" maxScale={1.5}>
          {formatPhone(contact.phone)}
        </AppText>
      </View>
      {contact.isEmergency && (
        <View style={styles.badge}>
          {!isCompact && <Icon name="medical" size={16} color={palette.danger} />}
          <AppText variant="caption" tone="danger" bold>
            Emergency contact
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: SPACE.xs },
});
