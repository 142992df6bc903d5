import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { BYSTANDER_NOTE, DIAGNOSIS_STATEMENT } from '../../domain/emergency/card';
import { AppText } from '../common/AppText';

interface CardHeadlineProps {
  fullName: string;
}

export function CardHeadline({ fullName }: CardHeadlineProps) {
  return (
    <View style={styles.headline}>
      {fullName !== '' && <AppText variant="heading">My name is {fullName}</AppText>}
      <AppText variant="display" role="heading" aria-level={2} maxScale={1.6}>
        {DIAGNOSIS_STATEMENT}
      </AppText>
      <AppText maxScale={1.5}>{BYSTANDER_NOTE}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: SPACE.xs, paddingTop: SPACE.sm } });
