import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount, formatDateTime, formatSize, joinFacts } from '@/components/format';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMark } from '@/hooks/useMark';
import { extensionOf, parentOf, type Entry, type Kind } from '@/lib/entry';

import { MARK_LABELS } from './wording';

const KIND_LABELS: Record<Kind, string> = {
  folder: 'Folder',
  image: 'Photo',
  video: 'Video',
  audio: 'Music',
  document: 'Document',
  other: 'File',
};

export function DetailsSheet({ entry, onClose }: { entry: Entry; onClose(): void }): ReactElement {
  const { name, kind, sizeBytes } = entry;
  const mark = useMark(entry);
  const isFile = kind !== 'folder';
  const facts = {
    Name: name,
    Type: joinFacts(KIND_LABELS[kind], isFile && extensionOf(name).toUpperCase()),
    Size:
      sizeBytes === null ? '' : joinFacts(sizeBytes >= 1000 && formatSize(sizeBytes), formatCount(sizeBytes, 'byte')),
    Modified: formatDateTime(entry.modifiedAt),
    Folder: parentOf(entry.path),
    'On this phone': isFile ? (MARK_LABELS[mark] ?? 'No') : '',
  };
  return (
    <Sheet title="Details" onClose={onClose}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} className="mx-5 flex-row gap-4 border-t border-border/60 py-3">
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text selectable variant="caption" className="flex-1 text-right">
              {value}
            </Text>
          </View>
        ))}
    </Sheet>
  );
}
