export { ConfirmSheet } from './confirm-sheet';
export { MenuRow } from './menu-row';
export { Sheet } from './sheet';
export { SheetHost } from './sheet-host';
