export { LostScreen as default } from '@/features/shell/ui/LostScreen';
