import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import type { SyncProblem } from '../sync/syncStatus';
import { Notice } from '../ui/Notice';
import { useBinderStore } from './BinderContext';
import { useAppNavigation } from './routes';
import { useSession } from './ServicesContext';
import { describeSyncProblem } from './syncText';
import { useRequest } from './useRequest';

interface SyncProblemNoticeProps {
  problem: SyncProblem;
  /** Says what the binder may be missing because of the problem. */
  staleDataText?: string;
}

export function SyncProblemNotice({
  problem,
  staleDataText,
}: SyncProblemNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { sync } = useSession();
  const upload = useRequest(() => sync.uploadAgain(binderStore));
  const { title, message } = describeSyncProblem(problem);

  if (problem.kind === 'offline') {
    return (
      <Notice
        title={title}
        message={staleDataText ?? message}
        tone={staleDataText ? 'warning' : 'blue'}
        icon={CloudOff}
      />
    );
  }
  const missingZoneActions = [
    { label: upload.isRunning ? 'Uploading…' : 'Upload again', onPress: upload.run },
    {
      label: 'Delete binder',
      onPress: () => navigation.navigate('DeleteBinder', { binderId: binderStore.binderId }),
    },
  ];
  return (
    <Notice
      title={title}
      message={staleDataText ? `${message} ${staleDataText}` : message}
      icon={CloudAlert}
      actions={problem.kind === 'zoneMissing' ? missingZoneActions : []}
    />
  );
}
