export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { CorrectionScreen as default } from '@/features/report/ui/CorrectionScreen';
