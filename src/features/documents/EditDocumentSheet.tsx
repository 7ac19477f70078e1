import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import type { RouteProps } from '../../components/routes';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { getChangedFields } from '../../domain/records/editRecord';
import { restoreDocument, updateDocument } from '../../store/documentWrites';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { usePlatform } from '../../ui/PlatformContext';
import { DocumentFields, documentFormSchema } from './DocumentFields';
import { useDocumentWriteFeedback } from './useDocumentWriteFeedback';

export const EditDocumentSheet = observer(function EditDocumentSheet({
  route,
}: RouteProps<'EditDocument'>) {
  const { documentId } = route.params;
  const binderStore = useBinderStore();
  const { toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const reportDocumentWrite = useDocumentWriteFeedback();
  const [document] = useState(() => binderStore.findRecordIncludingDeleted('document', documentId));
  const { title = '', category = 'other', isInPacket = false, pageCount = 0 } = document ?? {};
  const defaultValues = { title, category, isInPacket };
  const form = useSheetForm({
    schema: documentFormSchema,
    defaultValues,
    save: (values) =>
      reportDocumentWrite(
        updateDocument(binderStore, documentId, getChangedFields(defaultValues, values)),
        pageCount,
      ),
  });

  const undoDeletion = () => {
    const result = restoreDocument(binderStore, documentId);
    if (reportWrite(result) && result.value.isRemovedFromPacket) {
      toasts.show({ message: `${title} is back, with Packet off because the packet is full.` });
    }
  };

  const deleteDocument = () => {
    const result = binderStore.write((writer) => writer.deleteRecord('document', documentId));
    if (!reportWrite(result)) return;
    toasts.show({ message: `${title} deleted`, action: { label: 'Undo', onPress: undoDeletion } });
    form.close();
  };

  return (
    <FormSheet title="Edit document" form={form}>
      <DocumentFields control={form.control} />
      <DeleteButton label="Delete document" onPress={deleteDocument} />
    </FormSheet>
  );
});
