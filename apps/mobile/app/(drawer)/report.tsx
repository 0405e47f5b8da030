export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { ReportScreen as default } from '@/features/report/ui/ReportScreen';
