import { writeFileSync } from 'node:fs';

import { typeOfFile } from '@/lib/entry';
import { IoError, type LocalFile, type PhotoAccess, type PhotoAsset, type PhotoLibrary } from '@/platform/types';

export interface SimulatedFile {
  name: string;
  bytes: Uint8Array | string;
}

export interface NewAsset extends SimulatedFile {
  /** Now, unless given. */
  createdAt?: number;
  /** The original has to be downloaded before it can be read. */
  cloudOnly?: boolean;
  /** Makes it a Live Photo. */
  liveVideo?: SimulatedFile;
}

interface StoredAsset {
  facts: PhotoAsset;
  originals: LocalFile[];
  cloudOnly: boolean;
}

/** A photo library. `library` is the app's side; the rest is the person's. */
export class CameraRoll {
  access: PhotoAccess = 'undetermined';
  /** What the person answers when the app asks for access. */
  answer: PhotoAccess = 'granted';
  /** The ids that limited access shows. */
  selection: string[] = [];
  /** How often the app asked for originals, and how often that took a download. */
  readonly counters = { originals: 0, cloudDownloads: 0 };
  private readonly assets = new Map<string, StoredAsset>();
  private added = 0;

  constructor(private readonly store: (file: SimulatedFile) => LocalFile) {}

  get size(): number {
    return this.assets.size;
  }

  /** Returns the asset's id. */
  add({ createdAt = Date.now(), cloudOnly = false, liveVideo, ...file }: NewAsset): string {
    const id = `asset-${++this.added}`;
    const isVideo = typeOfFile(file.name).kind === 'video';
    const originals = (liveVideo ? [file, liveVideo] : [file]).map(this.store);
    this.assets.set(id, {
      facts: { id, name: file.name, isVideo, createdAt, modifiedAt: createdAt },
      originals,
      cloudOnly,
    });
    return id;
  }

  edit(id: string, bytes: SimulatedFile['bytes']): void {
    const { facts, originals } = this.find(id);
    writeFileSync((originals[0] as LocalFile).source, bytes);
    facts.modifiedAt = Math.max(Date.now(), facts.modifiedAt + 1);
  }

  remove(id: string): void {
    this.assets.delete(id);
  }

  readonly library: PhotoLibrary = {
    access: async () => this.access,
    // As on a phone, only the first request shows a prompt.
    requestAccess: async () => (this.access === 'undetermined' ? (this.access = this.answer) : this.access),
    list: async (includeVideos) =>
      Array.from(this.assets.values(), ({ facts }) => ({ ...facts })).filter(
        ({ id, isVideo }) => this.shows(id) && (includeVideos || !isVideo),
      ),
    originals: async (id, mayDownload) => {
      if (!this.shows(id)) throw new IoError('file-missing', 'The app has no access to this asset.');
      const asset = this.find(id);
      this.counters.originals++;
      if (asset.cloudOnly) {
        if (!mayDownload) return null;
        this.counters.cloudDownloads++;
        asset.cloudOnly = false;
      }
      return asset.originals;
    },
  };

  private shows(id: string): boolean {
    return this.access === 'granted' || (this.access === 'limited' && this.selection.includes(id));
  }

  private find(id: string): StoredAsset {
    const asset = this.assets.get(id);
    if (!asset) throw new IoError('file-missing', 'This asset is no longer in the library.');
    return asset;
  }
}
