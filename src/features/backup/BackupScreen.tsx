import BookOpen from 'lucide-react-native/icons/book-open';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Eye from 'lucide-react-native/icons/eye';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { formatImageCount } from '../../components/syncText';
import { formatRelativeInstant } from '../../domain/timeFormat';
import {
  countMissingImages,
  findBackupBlocker,
  LAST_BACKUP_KEY,
} from '../../services/backup/backupContents';
import { BenefitList, type Benefit } from '../../ui/BenefitList';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Illustration } from '../../ui/Illustration';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { FAILURE_TEXTS } from './backupMessages';
import { BackupFailureNotice, BackupTaskFooter } from './BackupTaskStatus';
import { useBackupTask } from './useBackupTask';
import { useShareBackup } from './useShareBackup';

const BENEFITS: Benefit[] = [
  {
    icon: BookOpen,
    tone: 'accent',
    title: 'The whole binder in one file',
    description: 'Medications, doses, notes and documents, with who did what.',
  },
  {
    icon: LifeBuoy,
    tone: 'blue',
    title: 'The family can carry on',
    description: 'If the owner’s account is ever lost, anyone with the file can restore it.',
  },
  {
    icon: LockOpen,
    tone: 'warning',
    title: 'The file is not encrypted',
    description: 'Anyone who has it can read it. Keep it somewhere private.',
  },
];

export const BackupScreen = observer(function BackupScreen() {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { isLargeText } = useTheme();
  const task = useBackupTask('Backup canceled.');
  const shareBackup = useShareBackup(task);

  const blocker = findBackupBlocker(binderStore);
  if (blocker) {
    const icon = blocker === 'forbidden' ? Eye : CloudDownload;
    return (
      <Screen title="Back up">
        <EmptyState icon={icon} tone="blue" {...FAILURE_TEXTS[blocker]} />
      </Screen>
    );
  }

  const lastBackupAt = binderStore.localValues.get(LAST_BACKUP_KEY);
  const missingImageCount = countMissingImages(binderStore);
  return (
    <Screen
      title="Back up"
      subtitle={
        lastBackupAt === null
          ? 'No backup saved from this iPhone yet'
          : `Last saved ${formatRelativeInstant(lastBackupAt, display)}`
      }
      footer={
        <BackupTaskFooter task={task} label="Backing up">
          <Button label="Save a backup" icon={Share} onPress={shareBackup} />
        </BackupTaskFooter>
      }
    >
      <BackupFailureNotice task={task} />
      {missingImageCount > 0 && (
        <Notice
          icon={CloudDownload}
          title={`${formatImageCount(missingImageCount)} not downloaded yet`}
          message="A backup holds only what’s on this iPhone. Stay online to get the rest."
        />
      )}
      {!isLargeText && <Illustration icon={HardDriveDownload} tone="violet" />}
      <BenefitList benefits={BENEFITS} />
    </Screen>
  );
});
