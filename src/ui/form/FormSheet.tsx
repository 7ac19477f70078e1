import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { TextButton } from '../Button';
import { Sheet } from '../Sheet';
import type { SheetControls } from './useSheetForm';

interface FormSheetProps {
  title: string;
  form: SheetControls;
  footer?: ReactNode;
}

export function FormSheet({
  title,
  form,
  footer,
  children,
}: PropsWithChildren<FormSheetProps>): ReactElement {
  return (
    <Sheet
      title={title}
      footer={footer}
      barRight={
        <TextButton label="Save" isInBar isDisabled={form.isSaving} onPress={form.submit} />
      }
    >
      {children}
    </Sheet>
  );
}
