export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { CoachScreen as default } from '@/features/coach/ui/CoachScreen';
