import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { BYSTANDER_NOTE, DIAGNOSIS_STATEMENT } from '../../domain/emergency/card';
import { AppText } from '../common/AppText';

/** Keeps "Speak for me" and the allergies in view on a small phone at the largest text size. */
const MAX_TEXT_SCALE = 1.3;

interface CardHeadlineProps {
  fullName: string;
  isCondensed: boolean;
}

export function CardHeadline({ fullName, isCondensed }: CardHeadlineProps) {
  return (
    <View style={styles.headline}>
      {fullName !== '' && (
        <AppText variant="heading" maxScale={MAX_TEXT_SCALE}>
          My name is {fullName}
        </AppText>
      )}
      <AppText
        variant={isCondensed ? 'title' : 'display'}
        role="heading"
        aria-level={2}
        maxScale={MAX_TEXT_SCALE}
      >
        {DIAGNOSIS_STATEMENT}
      </AppText>
      <AppText maxScale={MAX_TEXT_SCALE}>{BYSTANDER_NOTE}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: SPACE.xs, paddingTop: SPACE.sm } });
