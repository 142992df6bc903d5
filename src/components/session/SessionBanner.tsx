import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useSession } from '../../contexts/SessionContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useSyncState } from '../../hooks/useSyncState';
import { requestSignIn } from '../../services/session/signIn';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

interface BannerProps {
  text: string;
  actionLabel: string;
  onPress: () => void;
}

function Banner({ text, actionLabel, onPress }: BannerProps) {
  const { palette } = useTheme();
  const surface = { backgroundColor: palette.goldTint, borderColor: palette.cardBorder };
  return (
    <Tappable onPress={onPress} style={[styles.banner, surface]}>
      <View style={styles.text}>
        <AppText maxScale={1.2}>{text}</AppText>
        <AppText bold tone="gold" maxScale={1.2}>
          {actionLabel}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={22} color={palette.gold} />
    </Tappable>
  );
}

/** Reports an expired sign-in or a deleted account without interrupting the diary. */
export function SessionBanner() {
  const session = useSession();
  const navigation = useNavigation();
  const blocker = useSyncState((state) => state.blocker);

  if (blocker === 'sign-in-required') {
    return (
      <Banner
        text="Backup is paused."
        actionLabel="Sign in again"
        onPress={() => requestSignIn(session)}
      />
    );
  }
  if (blocker === 'account-deleted') {
    return (
      <Banner
        text="This account was deleted."
        actionLabel="Details"
        onPress={() => navigation.navigate('AccountDeleted')}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    margin: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
