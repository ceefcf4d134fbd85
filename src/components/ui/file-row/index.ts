export { FileRow } from './file-row';
export { KindIcon } from './kind-icon';
