export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { ControlScreen as default } from '@/features/control/ui/ControlScreen';
