import type { Entry } from '@/lib/entry';

export type SortKey = 'name' | 'date' | 'size';
export type TypeFilter = 'all' | 'image' | 'video' | 'audio' | 'document';

interface Arrangement {
  sort: SortKey;
  descending: boolean;
  filter: TypeFilter;
}

const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const NUMBER = /0*(\d+)/g;

/** A number sorts where digits do: first by its length, then by its digits. */
function numberKey(_run: string, digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

function naturalKey(name: string): string {
  const plain = NOT_ASCII.test(name) ? name.normalize('NFD').replace(ACCENTS, '') : name;
  return plain.toLowerCase().replace(NUMBER, numberKey);
}

/** Folders first, then by name: 2 before 10, ignoring case and accents. */
export function inDefaultOrder(entries: Entry[]): Entry[] {
  const byKey = new Map<string, Entry>();
  for (const entry of entries) {
    byKey.set(`${entry.kind === 'folder' ? 0 : 1}${naturalKey(entry.name)}\0${entry.name}`, entry);
  }
  // Without a comparator the sort runs in native code, which matters where there is no JIT.
  return Array.from(byKey.keys())
    .sort()
    .map((key) => byKey.get(key) as Entry);
}

function sortGroup(group: Entry[], { sort, descending }: Arrangement): Entry[] {
  if (sort === 'name') return descending ? group.reverse() : group;
  const field = sort === 'date' ? 'modifiedAt' : 'sizeBytes';
  const direction = descending ? -1 : 1;
  return group
    .filter((entry) => entry[field] !== null)
    .sort((a, b) => direction * ((a[field] as number) - (b[field] as number)))
    .concat(group.filter((entry) => entry[field] === null));
}

/**
 * Sorts and filters entries that are in the default order. Folders stay first and are never filtered out.
 * Ties keep their order by name, and an unknown date or size goes last.
 */
export function arrange(entries: Entry[], arrangement: Arrangement): Entry[] {
  const { sort, descending, filter } = arrangement;
  if (sort === 'name' && !descending && filter === 'all') return entries;
  const folders = entries.filter((entry) => entry.kind === 'folder');
  const files = entries.filter((entry) => (filter === 'all' ? entry.kind !== 'folder' : entry.kind === filter));
  return sortGroup(folders, arrangement).concat(sortGroup(files, arrangement));
}
