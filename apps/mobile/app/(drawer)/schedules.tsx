export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { SchedulesScreen as default } from '@/features/schedules/ui/SchedulesScreen';
