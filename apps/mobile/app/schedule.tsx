export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { EditorScreen as default } from '@/features/schedules/ui/EditorScreen';
