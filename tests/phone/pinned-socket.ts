import type { NodePlatform } from '../../tools/node/platform';

const describeFacts = (facts) =>
  facts ? `${facts.name}/${facts.isFolder ? -1 : facts.sizeBytes}/${facts.modifiedAt}/` : '';

/** The native module's calls, served by the Node twin. */
export function pinnedSocketOver({ sockets, files, sleep }: NodePlatform) {
  return {
    ...sockets,
    async connect(host, port, pin, system, timeoutMs) {
      const result = await sockets.connect(host, port, { pin, system }, timeoutMs);
      return { ...result, handle: result.handle ?? 0 };
    },
    sleep,
    makeFolder: files.makeFolder,
    list: async (folder) => (await files.list(folder)).map(describeFacts).join(''),
    describe: async (path) => describeFacts(await files.stat(path)),
    readFile: files.read,
    writeFile: files.write,
    copyRange: files.copyRange,
    move: files.move,
    remove: files.remove,
  };
}
