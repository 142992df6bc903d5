import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { MEDICAL_NOTICE } from '../../domain/labels';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function AboutView() {
  const navigation = useNavigation();
  const { system } = usePlatform();
  return (
    <>
      <View style={styles.brand}>
        <BrandMark size={88} />
        <AppText variant="title" style={styles.name}>
          Daytide
        </AppText>
        <AppText tone="muted">Version {system.getAppVersion()}</AppText>
      </View>
      <Card title="A diary, not advice">
        <AppText>{MEDICAL_NOTICE}</AppText>
        <AppText>In an emergency, call your local emergency number.</AppText>
      </Card>
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy"
        detail="What is kept, where, and who can see it"
        onPress={() => navigation.navigate('Privacy')}
      />
      <AppText variant="caption" tone="muted" centered>
        The typeface is Atkinson Hyperlegible, by the Braille Institute of America, under the SIL
        Open Font License.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACE.md },
  name: { marginTop: SPACE.md },
});
