export { Page, type IPageScroll } from './Page';
export { usePageContentStyle } from './usePageContentStyle';
export { useRefreshControl } from './useRefreshControl';
