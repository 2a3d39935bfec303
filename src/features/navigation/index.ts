export { RootNavigator } from './components/RootNavigator';
export { VendorNavigator } from './components/VendorNavigator';
export { CrashScreen } from './screens/CrashScreen';
