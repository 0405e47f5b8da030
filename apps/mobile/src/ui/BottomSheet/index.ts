export { BottomSheet } from './BottomSheet';
export { closeSheets, isAnySheetOpen } from './openSheets';
