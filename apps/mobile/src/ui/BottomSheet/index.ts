export { BottomSheet } from './BottomSheet';
export { isAnySheetOpen } from './openSheets';
