export { LinkScreen as default } from '@/features/link/ui/LinkScreen';
