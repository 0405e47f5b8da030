export { AccountLoadingScreen as default } from '@/features/shell/ui/AccountLoadingScreen';
