export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { PastReportsScreen as default } from '@/features/report/ui/PastReportsScreen';
