/// <reference types="react-native-progress" />

// The package's index also loads its circles, and with them all of react-native-svg.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
