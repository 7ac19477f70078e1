import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';

import { TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { HorizontalStack, VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FAILURE_TEXTS } from './backupMessages';
import type { BackupTask } from './useBackupTask';

/** Shows the running operation's progress in place of `children`. */
export function BackupTaskFooter({
  task,
  label,
  children,
}: PropsWithChildren<{ task: BackupTask; label: string }>): ReactNode {
  if (task.percent === null) return children;
  return (
    <VerticalStack gap="xs">
      <ProgressBar label={label} fraction={task.percent / 100} />
      <HorizontalStack overflow="stack" style={{ justifyContent: 'space-between' }}>
        <Text color="textSecondary">{`${label}… ${task.percent}%`}</Text>
        <TextButton label="Cancel" onPress={task.cancel} />
      </HorizontalStack>
    </VerticalStack>
  );
}

export function BackupFailureNotice({ task }: { task: BackupTask }): ReactNode {
  return (
    task.failure && <Notice tone="danger" icon={TriangleAlert} {...FAILURE_TEXTS[task.failure]} />
  );
}
