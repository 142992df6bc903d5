import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { SessionMessage } from './SessionMessage';
import { SessionPage } from './SessionPage';

export function ErasingView() {
  const { palette } = useTheme();
  return (
    <SessionPage>
      <SessionMessage title="Signing out…" />
      <ActivityIndicator aria-hidden size="large" color={palette.gold} />
    </SessionPage>
  );
}
