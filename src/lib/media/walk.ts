import type { ContentDirectory } from '@/api/dlna/client';
import type { MediaItem } from '@/api/dlna/didl';
import { BLOCK_ITEMS, Container } from '@/lib/media/container';
import { plainTitle, type Siblings } from '@/lib/media/siblings';

/** minidlna's "Browse Folders". */
const FOLDER_VIEW_ID = '64';
const TITLES_A_PAGE = 1000;

/** Pages through a container until `enough`, and returns the folders seen. */
async function foldersIn(
  directory: ContentDirectory,
  id: string,
  enough: (folder: MediaItem) => boolean,
): Promise<MediaItem[]> {
  const folders: MediaItem[] = [];
  for (let start = 0; ;) {
    const page = await directory.browse(id, { start, count: TITLES_A_PAGE, urgent: true, titlesOnly: true });
    if (!page) return folders;
    for (const item of page.items) if (item.kind === 'folder') folders.push(item);
    start += page.items.length;
    if (page.items.length === 0 || start >= page.total || folders.some(enough)) return folders;
  }
}

function named(folders: MediaItem[], name: string): MediaItem | undefined {
  return (
    folders.find(({ title }) => title === name) ?? folders.find(({ title }) => plainTitle(title) === plainTitle(name))
  );
}

async function descend(directory: ContentDirectory, top: MediaItem[], names: string[]): Promise<Container | null> {
  let id: string | undefined = FOLDER_VIEW_ID;
  for (const name of names) {
    const folders: MediaItem[] =
      id === FOLDER_VIEW_ID ? top : await foldersIn(directory, id, ({ title }) => title === name);
    id = named(folders, name)?.id;
    if (id === undefined) return null;
  }
  const firstPage = await directory.browse(id, { start: 0, count: BLOCK_ITEMS, urgent: true });
  return firstPage && new Container(directory, id, firstPage);
}

/**
 * The media server's container for a folder, or null where it does not share it.
 * The server's top level may leave out the path's first folders, as it does with a single `media_dir`.
 * A container found that way counts only if it holds what the folder does.
 */
export async function findContainer(
  directory: ContentDirectory,
  path: string,
  contentsOf: (folder: string) => Promise<Siblings>,
): Promise<Container | null> {
  const names = path.split('/').filter((name) => name !== '');
  const top = names.length === 0 ? [] : await foldersIn(directory, FOLDER_VIEW_ID, ({ title }) => title === names[0]);
  for (let dropped = 0; dropped <= names.length; dropped++) {
    const container = await descend(directory, top, names.slice(dropped));
    if (!container) continue;
    if (dropped === 0) return container;
    const { items } = container.firstPage;
    const holds = async (folder: string): Promise<boolean> => (await contentsOf(folder)).holdsMostOf(items);
    const isTopLevel = dropped === names.length;
    // A folder of backups may have the same subfolders as the root, whose shares the top level then stands for.
    if (isTopLevel ? !(await holds('/')) && (await holds(path)) : items.length === 0 || (await holds(path))) {
      return container;
    }
  }
  return null;
}
