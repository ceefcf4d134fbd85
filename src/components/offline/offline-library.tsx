import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/browser/thumbnail';
import { formatCount, formatDate, formatSize, joinFacts } from '@/components/format';
import { GroupedList, type Group } from '@/components/layout/grouped-list';
import { TabHeading } from '@/components/layout/list-headings';
import { Button } from '@/components/ui/button';
import { FileRow } from '@/components/ui/file-row';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useOwnOfflineItems } from '@/hooks/useOwn';
import { placeKey, type Entry, type Kind } from '@/lib/entry';
import { inDefaultOrder } from '@/lib/listings/order';
import { getEngine } from '@/stores/engine';
import { openEntry } from '@/stores/opening';

const TYPES: [Kind, string][] = [
  ['video', 'Videos'],
  ['image', 'Photos'],
  ['audio', 'Music'],
  ['document', 'Documents'],
  ['other', 'Other'],
];

const totalOf = (entries: Entry[]): string =>
  formatSize(entries.reduce((sum, { sizeBytes }) => sum + (sizeBytes ?? 0), 0));

function byType(entries: Entry[]): Group<Entry>[] {
  // The default order takes names to be unique, so each file is sorted under its name and then its place.
  const byKey = new Map(entries.map((entry) => [placeKey(entry), entry]));
  const keyed = entries.map((entry) => ({ ...entry, name: `${entry.name}\0${placeKey(entry)}` }));
  const ordered = inDefaultOrder(keyed).flatMap((entry) => byKey.get(placeKey(entry)) ?? []);
  return TYPES.map(([kind, title]) => {
    const items = ordered.filter((entry) => entry.kind === kind);
    return { title, summary: totalOf(items), items };
  });
}

export function OfflineLibrary(): ReactElement {
  const items = useOwnOfflineItems();
  const entries = useMemo(() => items.map(({ entry }) => entry), [items]);
  const groups = useMemo(() => byType(entries), [entries]);
  const [removing, setRemoving] = useState<Entry[] | null>(null);
  const any = entries.length > 0;
  return (
    <View className="flex-1">
      <TabHeading
        title="Offline library"
        summary={any ? joinFacts(formatCount(entries.length, 'item'), totalOf(entries)) : undefined}
      >
        {any && <Button variant="ghost" size="sm" label="Remove all" onPress={() => setRemoving(entries)} />}
      </TabHeading>
      {any ? (
        <GroupedList<Entry>
          groups={groups}
          keyOf={placeKey}
          renderRow={(entry, group) => (
            <FileRow
              name={entry.name}
              kind={entry.kind}
              leading={<Thumbnail entry={entry} mode="cached" />}
              detail={joinFacts(formatSize(entry.sizeBytes), formatDate(entry.modifiedAt))}
              onPress={() => openEntry(entry, group.items)}
              trailing={
                <IconButton icon="delete" label={`Remove ${entry.name}`} onPress={() => setRemoving([entry])} />
              }
            />
          )}
        />
      ) : (
        <Notice
          icon="offline"
          title="Nothing kept offline"
          message="Choose “Download for offline” in a file's menu. It then stays on this phone until you remove it."
        />
      )}
      {removing && (
        <ConfirmSheet
          title={`Remove ${removing.length === 1 ? removing[0]?.name : formatCount(removing.length, 'item')}?`}
          message={`This frees ${totalOf(removing)} on the phone. Nothing is deleted from the device, but a file that is no longer there will be gone for good.`}
          confirmLabel="Remove"
          onConfirm={() => getEngine().offline.remove(removing)}
          onClose={() => setRemoving(null)}
        />
      )}
    </View>
  );
}
