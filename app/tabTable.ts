import type { ComponentType } from 'react';
import type { IconName } from '@/components/controls/Icon';
import { InventoryScreen } from '@/screens/inventory/InventoryScreen';
import { ProjectsScreen } from '@/screens/projects/ProjectsScreen';
import type { ListProps } from '@/screens/routes';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShoppingScreen } from '@/screens/shopping/ShoppingScreen';

export type TabName = 'Inventory' | 'Projects' | 'Shopping' | 'Settings';
export type TabRoutes = Record<TabName, undefined>;

interface Tab {
  icon: IconName;
  List: ComponentType<ListProps>;
  /** Shown beside the list until something is opened there. */
  invitation: string;
}

export const TABS: Record<TabName, Tab> = {
  Inventory: { icon: 'package', List: InventoryScreen, invitation: 'Choose an item to see it here' },
  Projects: { icon: 'folder', List: ProjectsScreen, invitation: 'Choose a project to see it here' },
  Shopping: { icon: 'shopping-cart', List: ShoppingScreen, invitation: 'Choose a photo to see it here' },
  Settings: { icon: 'settings', List: SettingsScreen, invitation: 'Choose a setting to change it' },
};
