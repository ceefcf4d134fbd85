export type { IconName } from './glyphs';
export { Icon } from './icon';
