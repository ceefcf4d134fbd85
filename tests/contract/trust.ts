import { once } from 'node:events';

import { makeIdentity } from '../../tools/stand-in/certificates';
import { loopbackPeers } from './peers';
import { outcomeOf, type Subject } from './subject';

const WAIT_MS = 30_000;

export function describeTrust(subject: () => Subject) {
  describe('connecting', () => {
    const peers = loopbackPeers();
    let own, other, issued, issuedElsewhere;
    beforeAll(async () => {
      const { authority } = subject();
      [own, other] = [await makeIdentity(), await makeIdentity()];
      issued = await makeIdentity({ authority });
      issuedElsewhere = await makeIdentity({ authority, names: ['nas.example'] });
    });

    async function connect(port, pin, { system = false, host = '127.0.0.1', timeoutMs = WAIT_MS } = {}) {
      const { sockets } = subject();
      const { handle, ...seen } = await sockets.connect(host, port, { pin, system }, timeoutMs);
      if (handle !== null) await sockets.close(handle);
      return { accepted: handle !== null, ...seen };
    }

    test.each(['TLSv1.2', 'TLSv1.3'])(
      'S1: over %s the pin is accepted, and a swapped key is refused right after',
      async (maxVersion) => {
        const { server, port } = await peers.tls({ ...own, maxVersion });
        const ticketKeys = server.getTicketKeys();
        expect(await connect(port, own.pin)).toMatchObject({ accepted: true, fingerprint: own.pin });
        server.setSecureContext({ ...other, maxVersion, ticketKeys });
        expect(await connect(port, own.pin, { system: true })).toEqual({
          accepted: false,
          fingerprint: other.pin,
          systemTrusted: false,
        });
      },
    );

    test('a session is never resumed', async () => {
      const resumed = [];
      const { port } = await peers.tls(own, (socket) => {
        resumed.push(socket.isSessionReused());
        socket.write('x');
      });
      const { sockets } = subject();
      for (let round = 0; round < 3; round++) {
        const { handle } = await sockets.connect('127.0.0.1', port, { pin: own.pin, system: false }, WAIT_MS);
        await sockets.read(handle, 1, WAIT_MS);
        await sockets.close(handle);
      }
      expect(resumed).toEqual([false, false, false]);
    });

    test('first use learns the fingerprint, and gets no handle', async () => {
      const { port } = await peers.tls(own);
      expect(await connect(port, null)).toEqual({ accepted: false, fingerprint: own.pin, systemTrusted: false });
    });

    test('the pin must be that of the leaf, not of a certificate sent after it', async () => {
      const { port } = await peers.tls({ key: other.key, cert: `${other.cert}\n${own.cert}` });
      expect(await connect(port, own.pin)).toMatchObject({ accepted: false, fingerprint: other.pin });
    });

    test("S10: the system's trust is reported, and counts only where it is allowed", async () => {
      const { port } = await peers.tls(issued);
      const seen = { fingerprint: issued.pin, systemTrusted: true };
      expect(await connect(port, own.pin)).toEqual({ accepted: false, ...seen });
      expect(await connect(port, own.pin, { system: true })).toEqual({ accepted: true, ...seen });
      expect(await connect(port, null, { system: true, host: 'localhost' })).toEqual({ accepted: true, ...seen });
    });

    test('a certificate issued for another name is not system-trusted, but can be pinned', async () => {
      const { port } = await peers.tls(issuedElsewhere);
      for (const host of ['localhost', '127.0.0.1']) {
        expect(await connect(port, null, { system: true, host })).toMatchObject({
          accepted: false,
          systemTrusted: false,
        });
        expect(await connect(port, issuedElsewhere.pin, { host })).toMatchObject({ accepted: true });
      }
    });

    test('SNI is sent for a name, and not for an address', async () => {
      const names = [];
      const SNICallback = (name, done) => done(null, void names.push(name));
      const { port } = await peers.tls({ ...own, SNICallback });
      await connect(port, own.pin);
      await connect(port, own.pin, { host: 'localhost' });
      expect(names).toEqual(['localhost']);
    });

    test('a closed port is unreachable', async () => {
      const { server, port } = await peers.plain(() => {});
      await once(server.close(), 'close');
      expect(await outcomeOf(connect(port, own.pin))).toBe('unreachable');
    });

    test('a silent peer times out', async () => {
      const { port } = await peers.plain(() => {});
      expect(await outcomeOf(connect(port, own.pin, { timeoutMs: 200 }))).toBe('timeout');
    });

    test('plain HTTP and TLS 1.1 are not TLS', async () => {
      const plain = await peers.plain((socket) =>
        socket.once('data', () => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n')),
      );
      const old = await peers.tls({ ...own, minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'ALL:@SECLEVEL=0' });
      expect(await outcomeOf(connect(plain.port, own.pin))).toBe('not-tls');
      expect(await outcomeOf(connect(old.port, own.pin))).toBe('not-tls');
    });

    test('a peer that hangs up in the handshake, as a relay does for a device that is off, is closed', async () => {
      for (const hangUp of ['end', 'resetAndDestroy']) {
        const { port } = await peers.plain((socket) => socket.once('data', () => socket[hangUp]()));
        expect([hangUp, await outcomeOf(connect(port, own.pin))]).toEqual([hangUp, 'closed']);
      }
    });
  });
}
