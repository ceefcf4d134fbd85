import type { BackgroundRuns, Files, FoundDevice, Lifecycle, Network, Platform } from './types';
import { download, pickFiles } from './web/browser-files';
import { linkToHost } from './web/link';

/** The browser preview's platform: a Node host on loopback carries out each call. */
export async function loadPlatform(): Promise<Platform> {
  let backgroundRun = async (): Promise<void> => undefined;
  const { settings, host, forward, subscribe } = await linkToHost(() => backgroundRun());
  const { token, cacheDir, dataDir, accountService } = settings;
  const urlOf = (path: string): string => location.origin + settings.fileUrl + encodeURIComponent(path);

  return {
    sockets: forward('sockets'),
    files: { ...forward<Files>('files'), cacheDir, dataDir, urlOf },
    keyValues: forward('keyValues'),
    secrets: forward('secrets'),
    photos: forward('photos'),
    network: { ...forward<Network>('network'), subscribe: (listener) => subscribe('network', listener) },
    lifecycle: {
      ...forward<Lifecycle>('lifecycle'),
      subscribe(listener) {
        const onVisibility = (): void => listener(document.hidden ? 'background' : 'foreground');
        document.addEventListener('visibilitychange', onVisibility);
        const stop = subscribe('lifecycle', listener);
        return () => {
          document.removeEventListener('visibilitychange', onVisibility);
          stop();
        };
      },
    },
    pickers: { photos: () => pickFiles('image/*,video/*', token), documents: () => pickFiles('', token) },
    sharing: {
      shareOut: async (path, mime) => download(urlOf(await host.shareOut(path, mime)), path.replace(/.*[/\\]/, '')),
      onShareIn: (listener) => subscribe('share', listener),
    },
    discovery: {
      search: (onFound, onError) =>
        subscribe<FoundDevice | 'denied' | 'failed'>('discovery', (news) =>
          typeof news === 'string' ? onError(news) : onFound(news),
        ),
    },
    background: { ...forward<BackgroundRuns>('background'), define: (run) => void (backgroundRun = run) },
    accountService,
    sleep: (ms) => new Promise((wake) => setTimeout(wake, ms)),
    randomHex: (byteCount) =>
      Array.from(crypto.getRandomValues(new Uint8Array(byteCount)), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      ),
  };
}
