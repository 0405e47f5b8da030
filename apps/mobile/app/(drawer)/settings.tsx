export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { AppSettingsScreen as default } from '@/features/settings/ui/AppSettingsScreen';
