import { useEffect, useRef, useState } from 'react';

import { usePickerFeedback } from '../../components/usePickerFeedback';
import type { PickedFile, Pickers, PickResult } from '../../platform/media';
import { DocumentDraft } from '../../services/DocumentDraft';
import { usePlatform } from '../../ui/PlatformContext';
import type { PageSource } from './PageSourceControls';

const PICKER_OPENERS: Record<PageSource, (pickers: Pickers) => Promise<PickResult<PickedFile>>> = {
  camera: (pickers) => pickers.takePhoto('page'),
  photos: (pickers) => pickers.pickPhoto('page'),
  files: (pickers) => pickers.pickFile('document'),
};

interface DraftControls {
  draft: DocumentDraft;
  /** Resolves with the picked file's name, or null when no page was added. */
  addPages: (source: PageSource) => Promise<string | null>;
}

/** A draft whose files are deleted when the component unmounts. */
export function useDocumentDraft(): DraftControls {
  const platform = usePlatform();
  const reportPick = usePickerFeedback();
  const [draft] = useState(() => new DocumentDraft(platform));
  const isMounted = useRef(false);
  const isPickerOpen = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      void draft.discard();
    };
  }, [draft]);

  const addPages = async (source: PageSource) => {
    if (isPickerOpen.current) return null;
    isPickerOpen.current = true;
    const result = await PICKER_OPENERS[source](platform.pickers).finally(() => {
      isPickerOpen.current = false;
    });
    const file = reportPick(source, result);
    if (!file) return null;
    if (isMounted.current) return (await draft.addFile(file)) ? file.name : null;
    await platform.files.delete(file.uri);
    return null;
  };

  return { draft, addPages };
}
