import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useSession } from '../../components/ServicesContext';
import { isSameName } from '../../domain/member';
import { Card } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { TextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ConnectionNotice } from './ConnectionNotice';
import { OwnerOnlyScreen } from './OwnerOnlyScreen';
import { useBinderRemoval } from './useBinderRemoval';

export const DeleteBinderScreen = observer(function DeleteBinderScreen() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { members: memberService } = useSession().sync;
  const { binderId, binder, isOwner } = binderStore;
  const [typedName, setTypedName] = useState('');
  const [isMismatchShown, setIsMismatchShown] = useState(false);
  const deletion = useBinderRemoval({
    actionName: 'Deleting a binder',
    successMessage: `The binder for ${binder.name} was deleted`,
    removeBinder: () => memberService.deleteBinder(binderStore),
  });
  if (!isOwner) return <OwnerOnlyScreen actionText="delete this binder" />;

  const isConfirmed = isSameName(typedName, binder.name);
  return (
    <Screen title="Delete binder">
      <ConnectionNotice actionName="Deleting a binder" />
      <Notice
        tone="blue"
        icon={HardDriveDownload}
        title="Save a backup first"
        message="A backup is the only way to get this binder back."
        actions={[
          {
            label: 'Back up this binder',
            onPress: () => navigation.navigate('Backup', { binderId }),
          },
        ]}
      />
      <Card>
        <Text>
          This erases every medication, note and document for {binder.name}, from iCloud and from
          everyone’s iPhone. It can’t be undone.
        </Text>
        <TextField
          label="Binder name"
          hint={`Type ${binder.name} to confirm.`}
          error={
            isMismatchShown && !isConfirmed
              ? `To delete it, type its name: ${binder.name}`
              : undefined
          }
          value={typedName}
          onChange={setTypedName}
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <DeleteButton
        label="Delete for everyone"
        isBusy={deletion.isRunning}
        onPress={isConfirmed ? deletion.run : () => setIsMismatchShown(true)}
      />
    </Screen>
  );
});
