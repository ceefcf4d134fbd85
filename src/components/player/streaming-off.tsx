import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SHARING_NEEDED } from '@/components/browser/wording';
import { Banner } from '@/components/ui/banner';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/hooks/useAction';
import { placeKey, type Entry } from '@/lib/entry';
import { getEngine } from '@/stores/engine';

/** A track that may not stream. Once it is downloaded, the waiting request plays it. */
export function StreamingOff({ track }: { track: Entry }): ReactElement {
  const { transfers } = getEngine();
  const { run, busy, error } = useAction();
  const percent = useStore(transfers.state, (state) => {
    const transfer = state.transfers.find((one) => one.state === 'running' && placeKey(one.remote) === placeKey(track));
    return transfer?.totalBytes ? Math.floor((100 * transfer.sentBytes) / transfer.totalBytes) : 0;
  });
  const download = (): void => void run(async () => transfers.settled(await transfers.keep(track)));
  return (
    <>
      {error && <Banner tone="error" message={error.message} />}
      <Notice
        icon="audio"
        title="Streaming is off for this folder"
        message={`${SHARING_NEEDED} You can still download this track and play it from the phone.`}
        action={{
          label: busy ? `Downloading ${percent}%` : 'Download and play',
          icon: 'offline',
          busy,
          onPress: download,
        }}
      />
    </>
  );
}
