export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';
export { AlbumScreen as default } from '@/features/savings/ui/AlbumScreen';
