import { type } from 'arktype';
import { useState, type ReactElement } from 'react';

import { ownDisplayNameRule } from '../../components/nameRules';
import { useAppNavigation } from '../../components/routes';
import { useSession } from '../../components/ServicesContext';
import { useTierGate } from '../../components/useTierGate';
import type { BackupFile } from '../../services/backup/backupFiles';
import { restoreBackup, type Restorer } from '../../services/backup/restoreBackup';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { TextField } from '../../ui/form/TextField';
import { usePlatform } from '../../ui/PlatformContext';
import { Screen } from '../../ui/Screen';
import { BackupSummary } from './BackupSummary';
import { BackupFailureNotice, BackupTaskFooter } from './BackupTaskStatus';
import type { BackupTask } from './useBackupTask';

const MEMBER_REQUIRED_MESSAGE = 'Choose your name, or “Someone else”.';

interface RestoreFormProps {
  file: BackupFile;
  task: BackupTask;
  onChooseFile: () => void;
}

export function RestoreForm({ file, task, onChooseFile }: RestoreFormProps): ReactElement {
  const { store } = useSession();
  const { haptics, toasts } = usePlatform();
  const navigation = useAppNavigation();
  const runWithinTier = useTierGate();
  /** Undefined before a choice; null for someone who was not in the circle. */
  const [memberId, setMemberId] = useState<string | null>();
  const [typedName, setTypedName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { members, binderName } = file.manifest;
  const displayName = ownDisplayNameRule(typedName);
  const nameError = displayName instanceof type.errors ? displayName.summary : undefined;

  const restoreBinder = async (restorer: Restorer) => {
    if (!(await task.run((options) => restoreBackup(store, file.uri, restorer, options)))) return;
    haptics.play('success');
    toasts.show({
      message: `${binderName} is restored. Invite the family from More, then Circle.`,
    });
    navigation.popTo('Home');
  };

  const submitForm = () => {
    setHasSubmitted(true);
    if (memberId) {
      runWithinTier({ limit: 'binders' }, () => void restoreBinder({ memberId }));
    } else if (memberId === null && typeof displayName === 'string') {
      runWithinTier({ limit: 'binders' }, () => void restoreBinder({ displayName }));
    } else {
      haptics.play('warning');
      toasts.show({ message: 'Tell us who you are first.', isError: true });
    }
  };

  return (
    <Screen
      title="Restore a backup"
      footer={
        <BackupTaskFooter task={task} label="Restoring">
          <Button label="Restore binder" onPress={submitForm} />
        </BackupTaskFooter>
      }
    >
      <BackupFailureNotice task={task} />
      <BackupSummary manifest={file.manifest}>
        <Card>
          <ChoiceField<string | null | undefined>
            label="Who are you?"
            hint="You’ll be the new binder’s owner."
            error={hasSubmitted && memberId === undefined ? MEMBER_REQUIRED_MESSAGE : undefined}
            options={[
              ...members.map((member) => ({ value: member.id, label: member.displayName })),
              { value: null, label: 'Someone else' },
            ]}
            value={memberId}
            onChange={setMemberId}
          />
          {memberId === null && (
            <TextField
              label="What the family calls you"
              value={typedName}
              error={hasSubmitted ? nameError : undefined}
              autoCapitalize="words"
              autoFocus
              returnKeyType="done"
              textContentType="givenName"
              onChange={setTypedName}
            />
          )}
        </Card>
      </BackupSummary>
      <TextButton
        label="Choose another file"
        isDisabled={task.percent !== null}
        onPress={onChooseFile}
      />
    </Screen>
  );
}
