import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FolderPicker } from '@/components/devices/folder-picker';
import { formatCount, formatSize } from '@/components/format';
import { PageHeader } from '@/components/layout/page-header';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { FileRow } from '@/components/ui/file-row';
import { Notice } from '@/components/ui/notice';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLogin } from '@/hooks/useLogin';
import { typeOfFile, type Place } from '@/lib/entry';
import { getEngine } from '@/stores/engine';

export function ShareIn(): ReactElement {
  const { inbox } = getEngine();
  const { files, error } = useStore(inbox.state);
  const login = useLogin();
  const guard = useLeaveGuard(files.length > 0);
  const [first] = files;

  const upload = async (folder: Place): Promise<void> => {
    await inbox.uploadTo(folder);
    guard.lift();
    router.dismissTo('/transfers');
  };
  const discard = async (): Promise<void> => {
    await inbox.discard();
    guard.leave();
  };

  return (
    <Screen>
      <PageHeader title="Upload to your device" leave="close" />
      {error ? <Banner tone="error" message={error} /> : null}
      {first && login ? (
        <>
          <FileRow
            kind={typeOfFile(first.name).kind}
            name={first.name}
            detail={`${formatCount(files.length, 'file')} · ${formatSize(files.reduce((sum, file) => sum + file.sizeBytes, 0))}`}
          />
          <FolderPicker start={{ ...login, path: '/' }} confirmLabel="Upload here" onPick={upload} />
        </>
      ) : (
        <Notice
          icon="upload"
          title="Nothing to upload"
          message="Share a file from another app to Homeshelf, and it shows here."
        />
      )}
      {guard.asking && (
        <ConfirmSheet
          title="Cancel this upload?"
          message="The shared files are not uploaded, and Homeshelf discards its copies."
          confirmLabel="Discard"
          onConfirm={discard}
          onClose={guard.stay}
        />
      )}
    </Screen>
  );
}
