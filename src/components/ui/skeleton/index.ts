export { SkeletonRows } from './skeleton';
