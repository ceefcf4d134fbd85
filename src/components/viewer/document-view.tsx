import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/lib/entry';
import type { HeldFile } from '@/stores/heldFile';

import { Failed, Fetching, Undecodable } from './file-status';
import { PdfPages } from './pdf-pages';

/** iOS refuses to present its share sheet while a screen is still sliding in. */
const HAND_OFF_DELAY_MS = 500;

function Pdf({ url, onError }: { url: string; onError(): void }): ReactElement {
  const [position, setPosition] = useState('');
  return (
    <View className="flex-1 bg-muted">
      <PdfPages url={url} onPage={(page, count) => setPosition(`${page} of ${count}`)} onError={onError} />
      {position ? (
        <View
          className="absolute bottom-4 self-center rounded-lg bg-foreground px-3 py-1.5"
          style={{ pointerEvents: 'none' }}
        >
          <Text variant="mono" tone="inverse">
            {`Page ${position}`}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

function HandOff({ entry, onOpenWith }: { entry: Entry; onOpenWith(): void }): ReactElement {
  const handOff = useEffectEvent(onOpenWith);
  const automatic = entry.kind === 'document';
  useEffect(() => {
    if (!automatic) return;
    const timer = setTimeout(() => handOff(), HAND_OFF_DELAY_MS);
    return () => clearTimeout(timer);
  }, [automatic]);
  return (
    <Notice
      icon={entry.kind}
      title="This file opens in another app"
      message="That app gets a copy. Changes made there are not saved to the device."
      action={{ label: 'Open with…', icon: 'open', onPress: onOpenWith }}
    />
  );
}

/** A PDF shows here. Any other file goes to the system. */
export function DocumentView({ file, onOpenWith }: { file: HeldFile; onOpenWith(): void }): ReactElement {
  const { entry, url, load, progress, problem, undecodable } = useStore(file.state);
  if (undecodable) return <Undecodable entry={entry} onOpenWith={onOpenWith} />;
  if (url && entry.mime === 'application/pdf') return <Pdf key={load} url={url} onError={file.reportUnreadable} />;
  if (url || entry.kind === 'other') return <HandOff entry={entry} onOpenWith={onOpenWith} />;
  return problem ? (
    <Failed entry={entry} problem={problem} onRetry={file.reload} />
  ) : (
    <Fetching entry={entry} progress={progress} />
  );
}
