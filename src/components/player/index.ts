export { MiniPlayer } from './mini-player';
export { MusicHost } from './music-host';
export { Player } from './player';
