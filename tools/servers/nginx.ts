import { symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { PRIVATE_SHARE } from '../stand-in/behaviour';
import { startDaemon } from './daemon';
import { IS_ROOT, serveSite, type ServerOptions, type Site, type WebdavServer } from './site';

function configuration(site: Site, { extra = [] }: ServerOptions): string {
  return `
load_module /usr/lib/nginx/modules/ngx_http_dav_ext_module.so;
${IS_ROOT ? 'user root;' : ''}
daemon off;
pid "${site.dir}/nginx.pid";
error_log stderr;
events {}
http {
  access_log off;
  ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path "${site.dir}/${use}";`).join('\n')}
  client_max_body_size 0;
  server {
    listen 127.0.0.1:${site.port} ssl;
    ssl_protocols TLSv1.2 TLSv1.3;
    ssl_certificate "${site.certFile}";
    ssl_certificate_key "${site.keyFile}";
    root "${site.dir}";
    auth_basic Device;
    auth_basic_user_file "${site.usersFile}";
    dav_methods PUT DELETE MKCOL COPY MOVE;
    dav_ext_methods PROPFIND OPTIONS;
    location / { return 404; }
    location /dav/ {}
    location ~ ^/dav${PRIVATE_SHARE}(/|$) { auth_basic_user_file "${site.ownerOnlyFile}"; }
    ${extra.join('\n')}
  }
}
`;
}

export function startNginx(options: ServerOptions): Promise<WebdavServer> {
  return serveSite(options, async (site) => {
    symlinkSync(options.root, join(site.dir, 'dav'));
    return startDaemon('nginx', ['-c', site.write('nginx.conf', configuration(site, options))], site.port);
  });
}
