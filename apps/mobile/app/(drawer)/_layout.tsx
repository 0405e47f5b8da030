export { MainDrawer as default } from '@/features/shell/ui/MainDrawer';
