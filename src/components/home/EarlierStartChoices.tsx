import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useCommandContext } from '../../contexts/AccountContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { EarlierStart } from '../../domain/off/openPeriod';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { moveOffStart } from '../../services/commands/offCommands';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';

interface EarlierStartChoicesProps {
  choices: readonly EarlierStart[];
  maxScale: number;
}

export function EarlierStartChoices({ choices, maxScale }: EarlierStartChoicesProps) {
  const context = useCommandContext();
  const showResult = useLogFeedback();
  const { palette, isCompact } = useTheme();
  const surface = { backgroundColor: palette.offTint, borderColor: palette.off };
  return (
    <View style={[styles.container, !isCompact && styles.row]}>
      <AppText variant="label" tone="off" maxScale={maxScale} style={styles.label}>
        Began
      </AppText>
      <View style={[styles.container, styles.row]}>
        {choices.map(({ minutesAgo, startAt, isAvailable }) => (
          <Tappable
            key={minutesAgo}
            aria-label={`Began ${minutesAgo} min ago`}
            disabled={!isAvailable}
            onPress={() => moveOffStart(context, startAt).then(showResult)}
            style={[styles.choice, surface]}
          >
            <AppText variant="label" maxScale={maxScale} centered>
              {minutesAgo} min
            </AppText>
            <AppText variant="caption" maxScale={maxScale} centered>
              ago
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACE.sm },
  row: { flexDirection: 'row' },
  label: { alignSelf: 'center', flexShrink: 0 },
  choice: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.control, borderWidth: 1 },
});
