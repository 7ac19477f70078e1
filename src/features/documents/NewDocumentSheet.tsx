import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { Notice } from '../../ui/Notice';
import { Footnote } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { DocumentFields, documentFormSchema } from './DocumentFields';
import { describeImportFailure } from './documentMessages';
import { DraftPages } from './DraftPages';
import { ImportProgressCard } from './ImportProgressCard';
import { MorePagesButtons, PageSourceList, type PageSource } from './PageSourceControls';
import { useDocumentDraft } from './useDocumentDraft';
import { useDocumentWriteFeedback } from './useDocumentWriteFeedback';

function getTitleFromFileName(fileName: string): string {
  return fileName
    .replace(/\.(pdf|jpe?g|png|hei[cf])$/i, '')
    .replaceAll('_', ' ')
    .slice(0, MAX_NAME_LENGTH);
}

export const NewDocumentSheet = observer(function NewDocumentSheet() {
  const binderStore = useBinderStore();
  const reportWrite = useDocumentWriteFeedback();
  const { draft, addPages } = useDocumentDraft();
  const [lastSource, setLastSource] = useState<PageSource | null>(null);
  const { pages, progress, failure } = draft.state;
  const hasPages = pages.length > 0;
  const form = useSheetForm({
    schema: documentFormSchema,
    defaultValues: { title: '', category: 'other', isInPacket: false },
    hasOtherChanges: hasPages,
    save: async (values) => reportWrite(await draft.save(binderStore, values), pages.length),
  });

  const addPagesFromSource = async (source: PageSource) => {
    const fileName = await addPages(source);
    if (fileName === null) return;
    setLastSource(source);
    // A photo's file name is generated, so only a file's name suggests a title.
    if (source === 'files' && form.getValues('title') === '') {
      form.setValue('title', getTitleFromFileName(fileName));
    }
  };
  const handleSourceChoice = (source: PageSource) => void addPagesFromSource(source);
  const canSave = hasPages && !progress && !form.isSaving;

  return (
    <Sheet
      title="New document"
      barRight={<TextButton label="Save" isInBar isDisabled={!canSave} onPress={form.submit} />}
    >
      {failure && (
        <Notice
          isAnnounced
          tone="danger"
          icon={TriangleAlert}
          {...describeImportFailure(failure)}
        />
      )}
      {progress && <ImportProgressCard progress={progress} onCancel={() => draft.cancelImport()} />}
      {!hasPages && !progress && (
        <>
          <PageSourceList onChoose={handleSourceChoice} />
          <Footnote>Everyone in this binder’s circle can read the documents you add.</Footnote>
        </>
      )}
      {hasPages && (
        <>
          <Card>
            <DraftPages pages={pages} onRemove={(pageId) => draft.removePage(pageId)} />
            {!progress && (
              <MorePagesButtons
                isScanning={lastSource === 'camera'}
                onChoose={handleSourceChoice}
              />
            )}
          </Card>
          <DocumentFields control={form.control} />
        </>
      )}
    </Sheet>
  );
});
