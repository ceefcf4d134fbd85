import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { useStore } from 'zustand';

import { DetailsSheet } from '@/components/browser/details-sheet';
import { ShareOut } from '@/components/browser/share-out';
import { formatDate, formatSize, joinFacts } from '@/components/format';
import { PageHeader } from '@/components/layout/page-header';
import { Screen } from '@/components/layout/screen';
import { MiniPlayer } from '@/components/player';
import { IconButton } from '@/components/ui/icon-button';
import type { Entry } from '@/lib/entry';
import type { HeldFile } from '@/stores/heldFile';
import { stopViewing, viewing, type Viewing } from '@/stores/viewing';

import { DocumentView } from './document-view';
import { Film } from './film';
import { Photos } from './photos';

function OpenViewer({ current, file }: { current: Viewing; file: HeldFile }): ReactElement {
  const entry = useStore(file.state, (state) => state.entry);
  const [sharing, setSharing] = useState<Entry | null>(null);
  const [detailed, setDetailed] = useState(false);
  const share = (): void => setSharing(entry);

  const header = (
    <PageHeader title={entry.name} subtitle={joinFacts(formatSize(entry.sizeBytes), formatDate(entry.modifiedAt))}>
      <IconButton icon="info" label="Details" color="foreground" onPress={() => setDetailed(true)} />
      <IconButton icon="share" label="Share" color="foreground" onPress={share} />
    </PageHeader>
  );

  return (
    <View className="flex-1">
      {entry.kind === 'image' || entry.kind === 'video' ? (
        <ScopedTheme theme="dark">
          <StatusBar style="light" />
          {entry.kind === 'image' ? (
            <Photos current={current} file={file} header={header} onOpenWith={share} />
          ) : (
            <Screen wide>
              {header}
              <Film file={file} onOpenWith={share} />
            </Screen>
          )}
        </ScopedTheme>
      ) : (
        <Screen wide>
          {header}
          <DocumentView file={file} onOpenWith={share} />
          <MiniPlayer />
        </Screen>
      )}
      {detailed && <DetailsSheet entry={entry} onClose={() => setDetailed(false)} />}
      {sharing && <ShareOut entry={sharing} onDone={() => setSharing(null)} />}
    </View>
  );
}

export function Viewer(): ReactElement {
  const current = useStore(viewing, (state) => state.current);
  const id = current?.id;
  useEffect(() => (id === undefined ? undefined : () => stopViewing(id)), [id]);
  const file = current?.files.get(current.index);
  return current && file ? <OpenViewer key={id} current={current} file={file} /> : <Redirect href="/" />;
}
