export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { RecordsScreen as default } from '@/features/savings/ui/RecordsScreen';
