export { HeroPickerScreen } from './screens/HeroPickerScreen';
