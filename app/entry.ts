import '@/assets/theme/styles.css';
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';
import { App } from './App';

// Both come from inside libraries, and would greet everyone who opens a development build.
LogBox.ignoreLogs(['Dependencies should only be used on the web', 'ImageBackground is deprecated']);

registerRootComponent(App);
