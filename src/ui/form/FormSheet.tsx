import type { PropsWithChildren, ReactElement } from 'react';

import { TextButton } from '../Button';
import { Sheet } from '../Sheet';
import type { SheetControls } from './useSheetForm';

interface FormSheetProps {
  title: string;
  form: SheetControls;
  saveLabel?: string;
}

export function FormSheet({
  title,
  form,
  saveLabel = 'Save',
  children,
}: PropsWithChildren<FormSheetProps>): ReactElement {
  return (
    <Sheet
      title={title}
      barRight={
        <TextButton label={saveLabel} isInBar isDisabled={form.isSaving} onPress={form.submit} />
      }
    >
      {children}
    </Sheet>
  );
}
