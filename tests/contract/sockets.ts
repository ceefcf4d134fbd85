import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { makeIdentity } from '../../tools/stand-in/certificates';
import { loopbackPeers, readToEnd } from './peers';
import { bytesOf, outcomeOf, PAST_4_GIB, scratchFolder, textOf, type Subject } from './subject';

const WAIT_MS = 30_000;
/** More than the buffers of both ends can hold. */
const FLOOD_BYTES = 256 * 2 ** 20;

export function describeSockets(subject: () => Subject) {
  describe('sockets', () => {
    const at = scratchFolder();
    const peers = loopbackPeers();
    const handles = [];
    let sockets, identity;
    beforeAll(async () => void (identity = await makeIdentity()));
    beforeEach(() => void ({ sockets } = subject()));
    afterEach(() => Promise.all(handles.splice(0).map((handle) => sockets.close(handle))));

    async function toDevice() {
      const { server, port } = await peers.tls(identity);
      const [[peer], { handle }] = await Promise.all([
        once(server, 'secureConnection'),
        sockets.connect('127.0.0.1', port, { pin: identity.pin, system: false }, WAIT_MS),
      ]);
      handles.push(handle);
      return { handle, peer };
    }

    async function fromPlayer() {
      const listener = await sockets.listen(0);
      const peer = peers.track(connect(listener.port, '127.0.0.1'));
      const handle = await sockets.accept(listener.handle);
      handles.push(listener.handle, handle);
      return { handle, peer };
    }

    function sparseFile(size) {
      writeFileSync(at('sparse'), '');
      truncateSync(at('sparse'), size);
      return at('sparse');
    }

    describe.each([
      ['to a device', toDevice],
      ['from a player', fromPlayer],
    ])('%s', (_, open) => {
      let handle, peer;
      beforeEach(async () => void ({ handle, peer } = await open()));

      test('reads up to the limit, then the rest, then the end', async () => {
        peer.end('abcde');
        const reads = [];
        for (let round = 0; round < 4; round++) reads.push(textOf(await sockets.read(handle, 3, WAIT_MS)));
        expect(reads).toEqual(['abc', 'de', '', '']);
        expect(await sockets.readToFile(handle, at('f'), 0, 9, WAIT_MS)).toBe(0);
      });

      test('is still usable after a read timeout, and loses nothing', async () => {
        expect(await outcomeOf(sockets.read(handle, 9, 30))).toBe('timeout');
        expect(await outcomeOf(sockets.readToFile(handle, at('f'), 0, 9, 30))).toBe('timeout');
        peer.write('late');
        expect(textOf(await sockets.read(handle, 9, 0))).toBe('late');
      });

      test('writes while a read is pending', async () => {
        peer.once('data', (bytes) => peer.write(`got ${bytes}`));
        const reply = sockets.read(handle, 99, WAIT_MS);
        await sleep(20);
        await sockets.write(handle, bytesOf('[ping]').subarray(1, 5), WAIT_MS);
        expect(textOf(await reply)).toBe('got ping');
      });

      test('what was written before a close still goes out', async () => {
        const bytes = randomBytes(700_001);
        const received = readToEnd(peer);
        await sockets.write(handle, new Uint8Array(bytes), WAIT_MS);
        await sockets.close(handle);
        expect((await received).equals(bytes)).toBe(true);
      });

      test('a close aborts a pending read and a blocked write, and may be repeated', async () => {
        const calls = [
          sockets.read(handle, 9, 0),
          sockets.writeFromFile(handle, sparseFile(FLOOD_BYTES), 0, FLOOD_BYTES, 0),
        ].map(outcomeOf);
        await sleep(200);
        await sockets.close(handle);
        await sockets.close(handle);
        expect(await Promise.all(calls)).toEqual(['closed', 'closed']);
        expect(await outcomeOf(sockets.write(handle, bytesOf('x'), WAIT_MS))).toBe('closed');
      });

      test('a write that makes no progress times out', async () => {
        expect(await outcomeOf(sockets.writeFromFile(handle, sparseFile(FLOOD_BYTES), 0, FLOOD_BYTES, 200))).toBe(
          'timeout',
        );
      });

      test('a hang-up ends a blocked write', async () => {
        const write = outcomeOf(sockets.writeFromFile(handle, sparseFile(FLOOD_BYTES), 0, FLOOD_BYTES, 0));
        await once(peer, 'readable');
        peer.destroy();
        expect(await write).toBe('closed');
      });

      test('readToFile gives what has arrived, never truncates, and stops at its length', async () => {
        writeFileSync(at('f'), '0123456789');
        peer.write('ab');
        expect(await sockets.readToFile(handle, at('f'), 1, 1000, WAIT_MS)).toBe(2);
        peer.write('cdef');
        expect(await sockets.readToFile(handle, at('f'), 3, 1, WAIT_MS)).toBe(1);
        expect(readFileSync(at('f'), 'utf8')).toBe('0abc456789');
        expect(textOf(await sockets.read(handle, 9, WAIT_MS))).toBe('def');
      });

      test('C3: readToFile leaves no hole in a file that was purged while it waited', async () => {
        writeFileSync(at('f'), 'head');
        const read = outcomeOf(sockets.readToFile(handle, at('f'), 4, 9, WAIT_MS));
        await sleep(50);
        rmSync(at('f'));
        peer.write('tail');
        expect([await read, existsSync(at('f'))]).toEqual(['file-missing', false]);
      });

      (existsSync('/dev/full') ? test : test.skip)('C10: readToFile tells a full disk apart', async () => {
        symlinkSync('/dev/full', at('full'));
        peer.write('x');
        expect(await outcomeOf(sockets.readToFile(handle, at('full'), 0, 9, WAIT_MS))).toBe('disk-full');
      });

      test('a file that is too short or missing sends nothing', async () => {
        const received = readToEnd(peer);
        writeFileSync(at('f'), '0123456789');
        expect(await outcomeOf(sockets.writeFromFile(handle, at('f'), 5, 6, WAIT_MS))).toBe('file-missing');
        expect(await outcomeOf(sockets.writeFromFile(handle, at('none'), 0, 1, WAIT_MS))).toBe('file-missing');
        await sockets.writeFromFile(handle, at('f'), 5, 4, WAIT_MS);
        await sockets.close(handle);
        expect(textOf(await received)).toBe('5678');
      });

      test('S3: megabytes go both ways at once, at offsets past 4 GiB', async () => {
        const bytes = randomBytes(5_000_003);
        const file = sparseFile(PAST_4_GIB);
        const received = readToEnd(peer);
        peer.write(bytes);
        let sending = Promise.resolve();
        for (let got = 0; got < bytes.length;) {
          const offset = PAST_4_GIB + got;
          const count = await sockets.readToFile(handle, file, offset, bytes.length - got, WAIT_MS);
          sending = sending.then(() => sockets.writeFromFile(handle, file, offset, count, WAIT_MS));
          got += count;
        }
        await sending;
        await sockets.close(handle);
        expect((await received).equals(bytes)).toBe(true);
      });
    });

    test('a reset is not the end of the stream', async () => {
      const { handle, peer } = await fromPlayer();
      const read = outcomeOf(sockets.read(handle, 9, WAIT_MS));
      await sleep(20);
      peer.resetAndDestroy();
      expect(await read).toBe('closed');
    });

    test('S8: a closed listener aborts accept, and its port can be taken again at once', async () => {
      const first = await sockets.listen(0);
      expect(await outcomeOf(sockets.listen(first.port))).toBe('io');
      peers.track(connect(first.port, '127.0.0.1'));
      handles.push(await sockets.accept(first.handle));
      const accept = outcomeOf(sockets.accept(first.handle));
      await sleep(20);
      await sockets.close(first.handle);
      const second = await sockets.listen(first.port);
      handles.push(second.handle);
      expect([await accept, second.port]).toEqual(['closed', first.port]);
    });

    (process.platform === 'linux' ? test : test.skip)('a listener is bound to 127.0.0.1 alone', async () => {
      const { handle, port } = await sockets.listen(0);
      handles.push(handle);
      const [error] = await once(connect(port, '127.0.0.2'), 'error');
      expect(error.code).toBe('ECONNREFUSED');
    });
  });
}
