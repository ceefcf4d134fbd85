import { startDaemon } from './daemon';
import { serveSite, type ServerOptions, type WebdavServer } from './site';

/** rclone has no rules per user, so both may enter every share. */
export function startRclone(options: ServerOptions): Promise<WebdavServer> {
  return serveSite(options, async (site) => {
    const flags = Object.entries({
      addr: `127.0.0.1:${site.port}`,
      baseurl: '/dav',
      cert: site.certFile,
      key: site.keyFile,
      htpasswd: site.usersFile,
      config: site.write('rclone.conf', ''),
      'cache-dir': site.dir,
      // Otherwise it misses, for minutes, files that are put straight on the disk.
      'dir-cache-time': '0s',
    }).map(([name, value]) => `--${name}=${value}`);
    return startDaemon('rclone', ['serve', 'webdav', options.root, ...flags, ...(options.extra ?? [])], site.port);
  });
}
