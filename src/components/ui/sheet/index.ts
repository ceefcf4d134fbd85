export { ConfirmSheet } from './confirm-sheet';
export { MenuRow } from './menu-row';
export { Sheet } from './sheet';
export { SheetHost, useOpenSheets } from './sheet-host';
