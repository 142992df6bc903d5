import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { TEXT_SCALE_RANGE } from '../../domain/records/limits';
import { formatTextScale, stepTextScale } from '../../domain/textScale';
import { useSessionState } from '../../hooks/useSessionState';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { useSaveAppearance } from './useSaveAppearance';

/** Its size does not depend on the text scale, so its buttons stay under the finger. */
export function TextSizeStepper() {
  const textScale = useSessionState((state) => state.appearance.textScale);
  const saveAppearance = useSaveAppearance();
  const { feedback } = usePlatform();

  function changeTextScale(direction: 1 | -1) {
    const nextScale = stepTextScale(textScale, direction);
    feedback.announce(formatTextScale(nextScale));
    return saveAppearance({ textScale: nextScale });
  }

  return (
    <View style={styles.row}>
      <IconButton
        variant="step"
        icon="remove"
        label="Smaller text"
        disabled={textScale <= TEXT_SCALE_RANGE.min}
        onPress={() => changeTextScale(-1)}
        style={styles.button}
      />
      <AppText variant="title" maxScale={1} centered style={styles.value}>
        {formatTextScale(textScale)}
      </AppText>
      <IconButton
        variant="step"
        icon="add"
        label="Larger text"
        disabled={textScale >= TEXT_SCALE_RANGE.max}
        onPress={() => changeTextScale(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  button: { flex: 1, height: 80 },
  value: { width: 96 },
});
