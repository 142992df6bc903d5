import { StyleSheet, View } from 'react-native';

/** Ionicons has no pill, and its medical symbol suggests an emergency. */
export function PillIcon({ size, color }: { size: number; color: string }) {
  const strokeWidth = Math.max(1.5, size / 16);
  const capsule = {
    width: size,
    height: size * 0.48,
    borderRadius: size,
    borderWidth: strokeWidth,
    borderColor: color,
  };
  return (
    <View style={[styles.capsule, capsule]}>
      <View style={{ width: strokeWidth, backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { flexDirection: 'row', justifyContent: 'center', transform: [{ rotate: '-45deg' }] },
});
