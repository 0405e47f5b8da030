export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { TodayScreen as default } from '@/features/home/ui/TodayScreen';
