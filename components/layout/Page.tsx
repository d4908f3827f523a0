import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '@/assets/theme/tokens';
import { Header } from './Header';
import type { HeaderProps } from './Header';

export interface PageProps extends HeaderProps {
  children: ReactNode;
}

/** A header over content that stays clear of the system's bars. A page without Back has the tab bar at its foot. */
export function Page({ children, ...header }: PageProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const foot = header.onBack ? bottom : bottom + TAB_BAR_HEIGHT;
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: foot, paddingLeft: left }}
    >
      <Header {...header} />
      <View className="flex-1">{children}</View>
    </View>
  );
}
