import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactElement } from 'react';

import { useSession } from '../../components/ServicesContext';
import { usePickerFeedback } from '../../components/usePickerFeedback';
import { useTierGate } from '../../components/useTierGate';
import { deleteBackupFile, type BackupFile } from '../../services/backup/backupFiles';
import { openBackup } from '../../services/backup/restoreBackup';
import { BenefitList, type Benefit } from '../../ui/BenefitList';
import { Button } from '../../ui/Button';
import { Illustration } from '../../ui/Illustration';
import { usePlatform } from '../../ui/PlatformContext';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { SIZE_LIMIT_TEXT } from './backupMessages';
import { BackupFailureNotice } from './BackupTaskStatus';
import { RestoreForm } from './RestoreForm';
import { useBackupTask } from './useBackupTask';

const BENEFITS: Benefit[] = [
  {
    icon: FileArchive,
    tone: 'violet',
    title: 'Start with the backup file',
    description: `It has “Binder backup” in its name. ${SIZE_LIMIT_TEXT}.`,
  },
  {
    icon: BookOpen,
    tone: 'accent',
    title: 'Get a new binder that you own',
    description: 'It has all the history and documents. Your other binders don’t change.',
  },
  {
    icon: Users,
    tone: 'blue',
    title: 'Invite the family again',
    description: 'Their names stay on everything they recorded.',
  },
];

export function RestoreBackupScreen(): ReactElement {
  const { store } = useSession();
  const { pickers } = usePlatform();
  const { isLargeText } = useTheme();
  const runWithinTier = useTierGate();
  const reportPick = usePickerFeedback();
  const task = useBackupTask('Restore canceled.');
  const [file, setFile] = useState<BackupFile | null>(null);

  useEffect(() => {
    if (file) return () => void deleteBackupFile(store, file);
  }, [store, file]);

  const chooseFile = async () => {
    const pickedFile = reportPick('files', await pickers.pickFile('backup'));
    if (!pickedFile) return;
    setFile(null);
    setFile(await task.run((options) => openBackup(store, pickedFile.uri, options)));
  };

  if (file) {
    return <RestoreForm file={file} task={task} onChooseFile={() => void chooseFile()} />;
  }
  return (
    <Screen
      title="Restore a backup"
      footer={
        <Button
          label="Choose a file"
          icon={FileArchive}
          isBusy={task.percent !== null}
          onPress={() => runWithinTier({ limit: 'binders' }, () => void chooseFile())}
        />
      }
    >
      <BackupFailureNotice task={task} />
      {!isLargeText && !task.failure && <Illustration icon={ArchiveRestore} tone="violet" />}
      <BenefitList benefits={BENEFITS} />
    </Screen>
  );
}
