import { readEmbeddedThumbnail } from '@/lib/media/embedded';

import { http, multistatus, resource, scripted } from '../net/scripted';

test('a reply that names another version is checked on the same connection, as a device may allow only one', async () => {
  const listed = multistatus(resource('/dav/a.jpg', '<D:getetag>listed</D:getetag>'));
  const { client, seen } = scripted((request) =>
    request.startsWith('GET') ? http(200, { ETag: 'sent' }, 'no Exif') : http(207, {}, listed),
  );
  expect(await readEmbeddedThumbnail(client, await client.stat('/a.jpg'))).toBeNull();
  expect(seen.handles).toEqual([1, 1, 1]);
});
