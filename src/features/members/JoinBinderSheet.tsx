import { type } from 'arktype';
import { useState, type ReactElement } from 'react';

import { useSession } from '../../components/ServicesContext';
import { createNoteRule } from '../../domain/formRules';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { Footnote } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { ConnectionNotice } from './ConnectionNotice';
import { JoinProgress, type JoinSuccess } from './JoinProgress';
import { describeJoinFailure } from './sharingText';

const schema = type({ pastedText: createNoteRule('Paste the link from your invitation.') });

function LinkForm({ onJoin }: { onJoin: (result: JoinSuccess) => void }): ReactElement {
  const { joining } = useSession().sync;
  const form = useSheetForm({
    schema,
    defaultValues: { pastedText: '' },
    save: async ({ pastedText }): Promise<boolean> => {
      const result = await joining.joinWithLink(pastedText);
      if ('binderId' in result) {
        onJoin(result);
        return true;
      }
      const { title, message } = describeJoinFailure(result);
      form.setError('pastedText', { message: `${title}. ${message}` });
      return false;
    },
    // The sheet stays open to show the download.
    onSaved: () => undefined,
  });

  return (
    <Sheet title="Join a binder">
      <ConnectionNotice actionName="Joining" />
      <Card>
        <FormTextField
          control={form.control}
          name="pastedText"
          label="Invitation link"
          hint="Paste the link, or the whole message it came in."
          placeholder="icloud.com/share/…"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          multiline
          autoFocus
        />
      </Card>
      <Button label="Join" isBusy={form.isSaving} onPress={form.submit} />
      <Footnote>
        No link yet? The binder’s owner can invite you from Circle, under More. You join with the
        iCloud account already on this iPhone.
      </Footnote>
    </Sheet>
  );
}

export function JoinBinderSheet(): ReactElement {
  const [result, setResult] = useState<JoinSuccess | null>(null);
  return result ? <JoinProgress result={result} /> : <LinkForm onJoin={setResult} />;
}
