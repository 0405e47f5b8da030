export { ChipTabs } from './ChipTabs';
