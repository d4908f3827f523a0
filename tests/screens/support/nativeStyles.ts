import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

/** The app's classes as Metro compiles them for this phone. */
export const nativeStyles = cssToReactNativeRuntime(process.env[`CSS_FOR_${Platform.OS}`]!, {
  ...cssToReactNativeRuntimeOptions,
  inlineRem: 14,
});
