export { VendorNavigator as default } from '@/features/navigation';

/** Puts the tabs under a screen that a link opens, so that Back leads somewhere. */
export const unstable_settings = { anchor: '(tabs)' };
