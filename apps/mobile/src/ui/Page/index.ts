export { Page } from './Page';
export { usePageContentStyle } from './usePageContentStyle';
