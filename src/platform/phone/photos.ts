import { Paths } from 'expo-file-system';
import {
  Asset,
  AssetField,
  AssetUriVersion,
  getPermissionsAsync,
  MediaSubtype,
  MediaType,
  Query,
  requestPermissionsAsync,
  type GranularPermission,
  type PermissionResponse,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type { Files, LocalFile, PhotoAccess, PhotoLibrary } from '@/platform/types';

import { pathOfUri } from './uri';

const KINDS: GranularPermission[] = ['photo', 'video'];
/** More than the backup ever has queued. */
const KEPT_CLIPS = 128;

/** A change later than this after its capture may be an edit. */
const CAPTURE_MS = 60_000;

function accessOf({ status, accessPrivileges }: PermissionResponse): PhotoAccess {
  return accessPrivileges === 'limited' ? 'limited' : status;
}

/**
 * A Live Photo's video. The library writes a new temporary copy at each call and never removes one, so each copy
 * moves to a folder that holds only the latest few, under a name by which it is found again.
 */
async function clipOf(files: Files, asset: Asset, photoName: string): Promise<LocalFile> {
  const folder = `${pathOfUri(Paths.cache.uri)}/live-photo-clips`;
  const source = `${folder}/${asset.id.replace(/\W/g, '')}-${await asset.getModificationTime()}`;
  if (!(await files.stat(source))) {
    const uri = await asset.getLivePhotoVideoUri();
    if (!uri) throw new Error("The Live Photo's video could not be read.");
    const clips = (await files.list(folder)).sort((a, b) => b.modifiedAt - a.modifiedAt);
    for (const { name } of clips.slice(KEPT_CLIPS - 1)) await files.remove(`${folder}/${name}`);
    await files.makeFolder(folder);
    await files.move(pathOfUri(uri), source);
  }
  return { name: `${photoName.replace(/\.[^.]*$/, '')}.MOV`, source };
}

/**
 * The library downloads whatever it is asked for, and its test for iCloud is sure only of an unedited still: it
 * takes a video's small rendition or a photo's edit for the original, and it ignores a Live Photo's clip.
 */
async function mayNeedDownload(asset: Asset, isLive: boolean): Promise<boolean> {
  if (isLive || (await asset.getMediaType()) === MediaType.VIDEO) return true;
  const changedAfterMs = ((await asset.getModificationTime()) ?? 0) - ((await asset.getCreationTime()) ?? 0);
  return changedAfterMs > CAPTURE_MS || asset.getIsInCloud();
}

export function createPhotoLibrary(files: Files): PhotoLibrary {
  return {
    access: async () => accessOf(await getPermissionsAsync(false, KINDS)),
    requestAccess: async () => accessOf(await requestPermissionsAsync(false, KINDS)),
    async list(includeVideos) {
      const types = includeVideos ? [MediaType.IMAGE, MediaType.VIDEO] : [MediaType.IMAGE];
      const assets = await new Query().within(AssetField.MEDIA_TYPE, types).exeForMetadata();
      return assets.map(({ id, filename, mediaType, creationTime, modificationTime }) => ({
        id,
        name: filename ?? id,
        isVideo: mediaType === MediaType.VIDEO,
        // Android has no capture time for a picture without Exif.
        createdAt: creationTime ?? modificationTime ?? 0,
        modifiedAt: modificationTime ?? creationTime ?? 0,
      }));
    },
    async originals(assetId, mayDownload) {
      const asset = new Asset(assetId);
      const hasCloud = Platform.OS === 'ios';
      const isLive = hasCloud && (await asset.getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO);
      if (hasCloud && !mayDownload && (await mayNeedDownload(asset, isLive))) return null;
      const name = await asset.getFilename();
      const original = { name, source: pathOfUri(await asset.getUri({ version: AssetUriVersion.ORIGINAL })) };
      return isLive ? [original, await clipOf(files, asset, name)] : [original];
    },
  };
}
