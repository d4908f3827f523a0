import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { usePalette } from '@/components/layout/palette';
import { useAppStore } from '@/hooks/store';
import { draftTaken } from '@/redux/slices/session';
import { backInForm } from './backInForm';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';
import { TABS } from './tabTable';
import type { TabName, TabRoutes } from './tabTable';
import { whenInFront } from './whenInFront';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  const store = useAppStore();
  const [initialState] = useState(() => {
    const { session } = store.getState();
    return session.phase === 'ready' && session.draft ? backInForm(session.draft) : undefined;
  });
  // The store outlives the screens, for instance when Android changes the text size.
  useEffect(() => void store.dispatch(draftTaken()), [store]);

  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer theme={theme} initialState={initialState} documentTitle={{ enabled: false }}>
      <Navigator
        tabBar={(bar) => <TabBar {...bar} />}
        screenLayout={whenInFront}
        screenOptions={{ headerShown: false }}
      >
        {(Object.keys(TABS) as TabName[]).map((name) => (
          <Screen key={name} name={name} component={TabStack} />
        ))}
      </Navigator>
    </NavigationContainer>
  );
}
