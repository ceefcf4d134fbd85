import { readDidl, targetOfUrl } from '@/api/dlna/didl';

test.each([
  ['http://host.invalid:8200/Resized/7.jpg?width=160,height=120', 'Resized/7.jpg?width=160,height=120'],
  ['\n /art/é 1.jpg#x ', 'art/%C3%A9%201.jpg'],
  ['/a\r\nHost: b', 'a%0D%0AHost:%20b'],
  ['http://host.invalid/../dav/Private/a.jpg', null],
  ['/a/%2e%2E/%2e%2e/dav', null],
  ['', null],
])("%j stays below the media server's address", (url, target) => {
  expect(targetOfUrl(url)).toBe(target);
});

test('items are read whatever their prefixes and order', () => {
  const didl = `<d:DIDL-Lite xmlns:d="urn:d" xmlns:t="urn:t">
    <d:container id="64$1"><t:title>A &amp; B</t:title></d:container>
    <d:item id="2"><d:res size="7">http://h/2.mp3</d:res><t:albumArtURI>http://h/art.jpg</t:albumArtURI>
      <t:class>object.item.audioItem.musicTrack</t:class><t:title><![CDATA[<Song>]]></t:title></d:item>
    <d:item id="3"/>
  </d:DIDL-Lite>`;
  expect(readDidl(didl)).toEqual([
    { id: '64$1', title: 'A & B', kind: 'folder', sizeBytes: null, thumbnail: null },
    { id: '2', title: '<Song>', kind: 'audio', sizeBytes: 7, thumbnail: 'art.jpg' },
    { id: '3', title: '', kind: 'other', sizeBytes: null, thumbnail: null },
  ]);
});
