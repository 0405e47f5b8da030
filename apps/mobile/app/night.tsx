export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { NightScreen as default } from '@/features/report/ui/NightScreen';
