export { WaitingScreen as default } from '@/features/shell/ui/WaitingScreen';
