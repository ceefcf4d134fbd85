import * as fc from 'fast-check';

import { parseDate } from '@/api/webdav/dates';
import { formatAddress, parseAddress } from '@/lib/net/address';
import { basicAuthorization } from '@/lib/net/auth';
import { percentDecode, percentEncode } from '@/lib/net/percent';

import { SEEDED } from './scripted';

describe('B6: an address as typed', () => {
  test.each([
    ['nas.local', 'https://nas.local/'],
    [' HTTPS://NAS.local:5006/dav ', 'https://nas.local:5006/dav/'],
    ['[fd00::1]:5006', 'https://[fd00::1]:5006/'],
    ['FD00::1', 'https://[fd00::1]/'],
    ['127.0.0.1:443//dav//', 'https://127.0.0.1/dav/'],
    ['davs://nas.local./Meine Fotos/ü%20x', 'https://nas.local/Meine%20Fotos/%C3%BC%20x/'],
    ['ｎａｓ.local：5006', 'https://nas.local:5006/'],
    ['nas.local/remote.php/dav/files/owner@example.com', 'https://nas.local/remote.php/dav/files/owner%40example.com/'],
  ])('%j is %s', (typed, url) => {
    expect(formatAddress(parseAddress(typed))).toBe(url);
    expect(parseAddress(url)).toEqual(parseAddress(typed));
  });

  test('an IPv6 host is kept without brackets', () => {
    expect(parseAddress('[fd00::1]:5006')).toEqual({ host: 'fd00::1', port: 5006, basePath: '/' });
  });

  test.each([
    ['http://nas.local', 'plain-http', /plain HTTP/],
    [' HTTP://nas.local:443', 'plain-http', /plain HTTP/],
    ['smb://nas.local', 'invalid-input', /not SMB/],
    ['https://owner:secret@nas.local', 'invalid-input', /^Leave the user name and password out of the address\.$/],
    ['', 'invalid-input', /Enter/],
    ['nas.local:70000', 'invalid-input', /port/],
    ['nas.local:dav', 'invalid-input', /port/],
    ['my nas', 'invalid-input', /host name/],
    ['127.0.0.300', 'invalid-input', /host name/],
    ['[fd00::1::2]', 'invalid-input', /host name/],
    ['nas.local\r\nX', 'invalid-input', /host name/],
    ['nas.local/dav/%2e%2e/', 'invalid-input', /path/],
    ['nas.local/#/login', 'invalid-input', /Leave out/],
    ['a'.repeat(5000), 'invalid-input', /too long/],
  ])('refusal %#: %s', (typed, code, message) => {
    expect(() => parseAddress(typed)).toThrow(
      expect.objectContaining({ code, message: expect.stringMatching(message) }),
    );
  });
});

test('Basic authorization is UTF-8, and a user name holds no colon', () => {
  expect(basicAuthorization('владелец', 'p:ä😀')).toBe(`Basic ${Buffer.from('владелец:p:ä😀').toString('base64')}`);
  expect(() => basicAuthorization('a:b', 'c')).toThrow(/colon/);
});

test('a name goes back byte for byte, also where it is not UTF-8', () => {
  const bytesOf = (encoded) => [...Buffer.from(unescape(encoded), 'latin1')];
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 12 }), (bytes) => {
      const href = Buffer.from(bytes).toString('hex').replace(/../g, '%$&');
      expect(bytesOf(percentEncode(percentDecode(href)))).toEqual([...bytes]);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
  expect(percentDecode('100%.pdf%20%C3%BC')).toBe('100%.pdf ü');
});

describe('B4: dates', () => {
  test.each([
    'Wed, 06 Jan 2027 06:19:48 GMT',
    'Wed, 06 Jan 2027 06:19:48 UTC',
    'Wed, 6 Jan 2027 06:19:48 +0000',
    'Wed, 06 Jan 2027 07:19:48 GMT+01:00',
    '\n  05 JAN 2027 22:19:48 -0800 ',
    'Wednesday, 06-Jan-27 06:19:48 GMT',
    'Wed Jan  6 06:19:48 2027',
    '2027-01-06T06:19:48Z',
    '2027-01-06T06:19:48.731Z',
    '2027-01-06T11:49:48+05:30',
    '2027-01-06 06:19:48',
  ])('%j', (text) => {
    expect(parseDate(text)).toBe(Date.UTC(2027, 0, 6, 6, 19, 48));
  });

  test.each([
    undefined,
    '',
    'yesterday',
    '01/02/2027',
    'Wed, 31 Feb 2027 06:19:48 GMT',
    'Wed, 06 Anf 2027 06:19:48 GMT',
    'Wed, 06 Jan 2027 25:19:48 GMT',
    'Mon, 01 Jan 0001 00:00:00 GMT',
  ])('%j is no date', (text) => {
    expect(parseDate(text)).toBeNull();
  });

  test('both usual forms of any instant agree', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4e9 }), (seconds) => {
        const date = new Date(seconds * 1000);
        expect([parseDate(date.toUTCString()), parseDate(date.toISOString())]).toEqual([+date, +date]);
      }),
      SEEDED,
    );
  });
});
