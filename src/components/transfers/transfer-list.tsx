import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/components/format';
import { GroupedList } from '@/components/layout/grouped-list';
import { TabHeading } from '@/components/layout/list-headings';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useOwnTransfers } from '@/hooks/useOwn';
import type { Transfer, TransferState } from '@/lib/transfers/types';
import { getEngine } from '@/stores/engine';
import { showFailure } from '@/stores/toast';

import { TransferRow } from './transfer-row';

export function TransferList(): ReactElement {
  const transfers = useOwnTransfers();
  const inState = (...states: TransferState[]): Transfer[] => transfers.filter(({ state }) => states.includes(state));
  const completed = inState('done', 'cancelled').reverse();
  const groups = Object.entries({
    Active: inState('running'),
    Failed: inState('failed'),
    Queued: inState('queued', 'paused'),
    Completed: completed,
  }).map(([title, items]) => ({ title, summary: formatCount(items.length), items }));
  return (
    <View className="flex-1">
      <TabHeading title="Transfers">
        {completed.length > 0 && (
          <Button
            variant="ghost"
            size="sm"
            label="Clear completed"
            onPress={() => getEngine().transfers.clearCompleted().catch(showFailure)}
          />
        )}
      </TabHeading>
      {transfers.length > 0 ? (
        <GroupedList
          groups={groups}
          keyOf={({ id }) => id}
          renderRow={(transfer) => <TransferRow transfer={transfer} />}
        />
      ) : (
        <Notice
          icon="transfers"
          title="No transfers"
          message="Upload to a folder or download a file for offline, and its progress shows here."
        />
      )}
    </View>
  );
}
