export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { HomeScreen as default } from '@/features/home/ui/HomeScreen';
