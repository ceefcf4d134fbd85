export { handToApache, startApache } from './apache';
export { startNginx } from './nginx';
export { startRclone } from './rclone';
