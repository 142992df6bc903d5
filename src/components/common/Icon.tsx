import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { PillIcon } from './PillIcon';

export type IconName = ComponentProps<typeof Ionicons>['name'] | 'pill';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the text or label beside an icon carries its meaning. */
export const Icon = memo(function Icon({ name, size = 26, color }: IconProps) {
  const { palette } = useTheme();
  if (name === 'pill') return <PillIcon size={size} color={color ?? palette.text} />;
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.text} />;
});
