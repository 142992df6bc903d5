import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

interface PhraseButtonProps {
  phrase: string;
  isSpeaking: boolean;
  onPress: () => void;
}

/** A phrase that can be read at arm's length. It is inverted while it is spoken. */
export function PhraseButton({ phrase, isSpeaking, onPress }: PhraseButtonProps) {
  const { palette } = useTheme();
  const { textColor, statusColor, backgroundColor } = isSpeaking
    ? { textColor: palette.page, statusColor: palette.page, backgroundColor: palette.text }
    : { textColor: palette.text, statusColor: palette.gold, backgroundColor: palette.card };
  return (
    <Tappable
      aria-label={`${phrase} Read aloud`}
      onPress={onPress}
      style={[styles.button, { backgroundColor, borderColor: palette.outline }]}
    >
      <AppText variant="display" color={textColor} maxScale={1.4}>
        {phrase}
      </AppText>
      <View style={styles.status}>
        <Icon name="volume-high" color={statusColor} />
        <AppText variant="label" color={statusColor} maxScale={1.4}>
          {isSpeaking ? 'Speaking…' : 'Read aloud'}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
