export { Pressable } from './pressable';
