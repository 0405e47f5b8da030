export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { PreferencesScreen as default } from '@/features/settings/ui/PreferencesScreen';
