export { UnknownRouteRedirect as default } from '@/features/shell/ui/UnknownRouteRedirect';
