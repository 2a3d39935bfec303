export { CrashScreen as ErrorBoundary, RootNavigator as default } from '@/features/navigation';
