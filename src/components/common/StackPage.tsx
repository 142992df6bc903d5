import { useNavigation } from '@react-navigation/native';

import { Page, type PageProps } from './Page';
import type { ScreenHeaderProps } from './ScreenHeader';

type StackPageProps = Omit<PageProps, 'header'> & Omit<ScreenHeaderProps, 'onBack'>;

/** A page opened from another screen, with a Back button. */
export function StackPage({ title, actions, isEmergency, ...props }: StackPageProps) {
  const navigation = useNavigation();
  return (
    <Page {...props} header={{ title, actions, isEmergency, onBack: () => navigation.goBack() }} />
  );
}
