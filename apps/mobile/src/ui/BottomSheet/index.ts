export { BottomSheet } from './BottomSheet';
export { addOpenSheet, closeSheets, isAnySheetOpen } from './openSheets';
