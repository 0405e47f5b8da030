export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { SavingsScreen as default } from '@/features/savings/ui/SavingsScreen';
