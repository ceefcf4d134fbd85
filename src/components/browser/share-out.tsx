import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatSize } from '@/components/format';
import { Button } from '@/components/ui/button';
import { Progress } from '@/components/ui/progress';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/lib/entry';
import { getEngine } from '@/stores/engine';
import { showFailure } from '@/stores/toast';

/** A copy that is ready sooner than this goes to the system with no sheet of ours. */
const QUIET_MS = 400;

/** Hands a file to the system's share sheet once rendered, showing progress where the file must be fetched first. */
export function ShareOut({ entry, onDone }: { entry: Entry; onDone(): void }): ReactElement | null {
  const [copiedBytes, setCopiedBytes] = useState(0);
  const [slow, setSlow] = useState(false);
  const done = useEffectEvent(onDone);

  useEffect(() => {
    const abort = new AbortController();
    const timer = setTimeout(() => setSlow(true), QUIET_MS);
    void getEngine()
      .fileActions.shareOut(entry, { signal: abort.signal, onProgress: setCopiedBytes })
      .catch(showFailure)
      .then(() => abort.signal.aborted || done());
    return () => {
      clearTimeout(timer);
      abort.abort();
    };
  }, [entry]);

  if (!slow || copiedBytes === entry.sizeBytes) return null;
  return (
    <Sheet form title="Getting the file" subtitle={entry.name} onClose={onDone}>
      <View className="gap-2 pt-2">
        <Progress label="Download progress" fraction={entry.sizeBytes ? copiedBytes / entry.sizeBytes : 0} />
        <Text variant="mono" tone="muted">
          {[copiedBytes, entry.sizeBytes].map(formatSize).filter(Boolean).join(' of ')}
        </Text>
      </View>
      <Button variant="outline" label="Cancel" onPress={onDone} />
    </Sheet>
  );
}
