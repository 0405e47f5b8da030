export { UnknownRouteRedirect } from './UnknownRouteRedirect';
