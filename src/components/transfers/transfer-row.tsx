import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatSize, joinFacts } from '@/components/format';
import { FileRow } from '@/components/ui/file-row';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { nameOf, parentOf, typeOfFile } from '@/lib/entry';
import type { Transfer } from '@/lib/transfers/types';
import { getEngine } from '@/stores/engine';
import { showFailure } from '@/stores/toast';

function statusOf({ state, direction, source, remote, error, retryAt }: Transfer): string {
  switch (state) {
    case 'running':
      return direction === 'download' ? 'Downloading' : source === 'backup' ? 'Backing up' : 'Uploading';
    case 'queued':
      return 'Queued';
    case 'paused':
      return joinFacts('Paused', error);
    case 'failed':
      return joinFacts(error ?? 'Failed', retryAt !== null && `Trying again at ${format(retryAt, 'HH:mm:ss')}`);
    case 'cancelled':
      return 'Cancelled';
    case 'done':
      return direction === 'download'
        ? 'Kept offline'
        : `${source === 'backup' ? 'Backed up' : 'Uploaded'} to ${parentOf(remote.path)}`;
  }
}

export const TransferRow = memo(function TransferRow({ transfer }: { transfer: Transfer }): ReactElement {
  const { transfers } = getEngine();
  const { id, state, direction, sentBytes, totalBytes } = transfer;
  const name = nameOf(transfer.remote.path);
  const over = state === 'done' || state === 'cancelled';
  const underWay = state === 'running' || (!over && sentBytes > 0);
  return (
    <FileRow
      name={name}
      kind={typeOfFile(name).kind}
      mark={<Icon name={direction === 'upload' ? 'arrow-up' : 'arrow-down'} size={14} />}
      detail={underWay ? `${formatSize(sentBytes)} of ${formatSize(totalBytes)}` : formatSize(totalBytes)}
      trailing={
        <>
          {state === 'failed' && (
            <IconButton icon="refresh" label={`Retry ${name}`} color="accent-ink" onPress={() => transfers.retry(id)} />
          )}
          {!over && (
            <IconButton icon="close" label={`Cancel ${name}`} onPress={() => transfers.cancel(id).catch(showFailure)} />
          )}
          {state === 'done' && (
            <View className="px-3">
              <Icon name="check" color="success" />
            </View>
          )}
        </>
      }
    >
      {underWay && (
        <View className="py-1">
          <Progress label={name} fraction={sentBytes / totalBytes} muted={state !== 'running'} />
        </View>
      )}
      <Text variant="caption" tone={state === 'failed' ? 'error' : 'muted'}>
        {statusOf(transfer)}
      </Text>
    </FileRow>
  );
});
