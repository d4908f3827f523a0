import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

// Under any other presentation a covered screen loses its layout, and its list its place.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};
