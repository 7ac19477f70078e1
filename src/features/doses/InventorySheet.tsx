import { type } from 'arktype';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import type { RouteProps } from '../../components/routes';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { parsePositiveQuantity } from '../../domain/doseEntry';
import { formatQuantity, getPluralUnit, parseQuantity } from '../../domain/quantity';
import type { InventoryAdjustment, Medication } from '../../domain/records';
import type { ScheduleStep } from '../../domain/records/medication';
import { capitalizeFirst } from '../../domain/text';
import { getQuantityOnHand, recordInventoryCount, recordRefill } from '../../store/inventory';
import { Card, RowGroup } from '../../ui/Card';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { usePlatform } from '../../ui/PlatformContext';
import { DoseSummaryRow } from './DoseSummaryRow';
import { MissingMedication } from './MissingMedication';
import { useOpenedMedication } from './useOpenedMedication';

function createSchema(parseText: typeof parseQuantity) {
  return type({
    quantity: type('string').pipe((text, context) => {
      const result = parseText(text);
      return result.kind === 'valid'
        ? result.quantityThousandths
        : context.error({ message: result.reason });
    }),
  });
}

const FORM_CONFIGS = {
  count: {
    schema: createSchema(parseQuantity),
    title: 'Count',
    labelSuffix: 'on hand now',
    hint: 'Replaces the count. Doses given from now on are subtracted from it.',
  },
  refill: {
    schema: createSchema(parsePositiveQuantity),
    title: 'Add refill',
    labelSuffix: 'in the refill',
    hint: 'Added to what is on hand.',
  },
};

interface InventoryFormProps {
  kind: InventoryAdjustment['kind'];
  medication: Medication;
  step: ScheduleStep;
}

const InventoryForm = observer(function InventoryForm({
  kind,
  medication,
  step,
}: InventoryFormProps) {
  const binderStore = useBinderStore();
  const { toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const { schema, title, labelSuffix, hint } = FORM_CONFIGS[kind];
  const { unit, strength } = step;

  const saveQuantity = (quantityThousandths: number) => {
    const adjustment = { medicationId: medication.id, quantityThousandths, unit, strength };
    const result =
      kind === 'refill'
        ? recordRefill(binderStore, adjustment)
        : binderStore.write((writer) => recordInventoryCount(writer, binderStore, adjustment));
    if (!reportWrite(result)) return false;
    const deleteAdjustment = () =>
      reportWrite(
        binderStore.write((writer) => writer.deleteRecord('inventoryAdjustment', result.value.id)),
      );
    toasts.show({
      message: `${kind === 'refill' ? 'Added' : 'Counted'} ${formatQuantity(quantityThousandths, unit)}.`,
      action: { label: 'Undo', onPress: deleteAdjustment },
    });
    return true;
  };

  const form = useSheetForm({
    schema,
    defaultValues: { quantity: '' },
    save: ({ quantity }) => saveQuantity(quantity),
  });
  const onHand = getQuantityOnHand(binderStore, medication);
  const onHandText = onHand
    ? capitalizeFirst(`${formatQuantity(onHand.quantityThousandths, onHand.unit)} on hand`)
    : 'Not counted yet';

  return (
    <FormSheet title={title} form={form}>
      <RowGroup>
        <DoseSummaryRow medication={medication} strength={strength} subtitle={onHandText} />
      </RowGroup>
      <Card>
        <FormTextField
          control={form.control}
          name="quantity"
          label={`Amount ${labelSuffix}, in ${getPluralUnit(unit)}`}
          hint={hint}
          keyboardType="decimal-pad"
          returnKeyType="done"
          autoFocus
        />
      </Card>
    </FormSheet>
  );
});

export const InventorySheet = observer(function InventorySheet({
  route,
}: RouteProps<'InventoryForm'>) {
  const openedMedication = useOpenedMedication(route.params.medicationId);
  return openedMedication ? (
    <InventoryForm kind={route.params.kind} {...openedMedication} />
  ) : (
    <MissingMedication />
  );
});
