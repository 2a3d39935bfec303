export { AboutScreen } from './screens/AboutScreen';
export { AppearanceScreen } from './screens/AppearanceScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { EditProfileScreen } from './screens/EditProfileScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export { ShopfrontPhotoScreen } from './screens/ShopfrontPhotoScreen';
