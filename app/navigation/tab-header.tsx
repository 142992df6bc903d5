import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { SyncBadge } from '../../src/components/backup/SyncBadge';
import { IconButton } from '../../src/components/common/IconButton';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { useTheme } from '../../src/contexts/ThemeContext';

export const TabHeader = memo(function TabHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  const { palette } = useTheme();
  const actions = (
    <>
      <SyncBadge />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <View style={{ backgroundColor: palette.page }}>
      <ScreenHeader title={title} actions={actions} />
    </View>
  );
});
