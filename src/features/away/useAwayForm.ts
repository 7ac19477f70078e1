import { useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import {
  convertAwayDraft,
  createAwayDraft,
  createAwayDraftSchema,
  type AwayFields,
} from '../../domain/awayDraft';
import type { AwayStay } from '../../domain/awayPeriod';
import { getChangedFields } from '../../domain/records/editRecord';
import { listAwayStays, startAwayStay, updateAwayStay } from '../../store/awayStays';
import { useSheetForm, type SheetForm } from '../../ui/form/useSheetForm';

export type AwayForm = SheetForm<ReturnType<typeof createAwayDraftSchema>>;

interface AwayFormOptions {
  /** The stay when the sheet opened, or null to start one. */
  stay: AwayStay | null;
  initialFields: AwayFields;
  onSaved?: () => void;
}

export function useAwayForm({ stay, initialFields, onSaved }: AwayFormOptions): AwayForm {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { clock } = useServices().platform;
  const reportWrite = useWriteFeedback();
  const { timeZone } = display;
  const [schema] = useState(() => {
    const otherStays = listAwayStays(binderStore).filter(
      ({ periodIds }) => periodIds[0] !== stay?.periodIds[0],
    );
    return createAwayDraftSchema(otherStays, display, () => clock.getNow());
  });

  return useSheetForm({
    schema,
    defaultValues: createAwayDraft(initialFields, timeZone),
    save: (draft) => {
      const fields = convertAwayDraft(draft, timeZone);
      if (!stay) return reportWrite(startAwayStay(binderStore, fields));
      // A draft has minute precision, so it is compared with the stay's own draft.
      const storedFields = convertAwayDraft(createAwayDraft(stay, timeZone), timeZone);
      return reportWrite(updateAwayStay(binderStore, stay, getChangedFields(storedFields, fields)));
    },
    onSaved,
  });
}
