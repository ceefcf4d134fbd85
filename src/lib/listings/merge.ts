import type { Entry } from '@/lib/entry';
import { inDefaultOrder } from '@/lib/listings/order';

function unchanged(a: Entry, b: Entry): boolean {
  return a.modifiedAt === b.modifiedAt && a.sizeBytes === b.sizeBytes && a.etag === b.etag && a.kind === b.kind;
}

/** The fresh listing in the default order. Unchanged entries keep their identity, and so does an unchanged array. */
export function mergeListing(known: Entry[] | null, fresh: Entry[]): Entry[] {
  if (!known) return inDefaultOrder(fresh);
  const byName = new Map<string, Entry>();
  for (const entry of known) byName.set(entry.name, entry);
  let changes = 0;
  const merged = fresh.map((entry) => {
    const before = byName.get(entry.name);
    if (before && unchanged(before, entry)) {
      byName.delete(entry.name);
      return before;
    }
    changes++;
    return entry;
  });
  return changes === 0 && byName.size === 0 ? known : inDefaultOrder(merged);
}
