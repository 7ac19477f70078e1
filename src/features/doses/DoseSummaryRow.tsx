import type { ReactElement } from 'react';

import { MedicationIcon } from '../../components/MedicationIcon';
import { formatMedicationName } from '../../domain/medicationName';
import type { Medication } from '../../domain/records';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

interface DoseSummaryRowProps {
  medication: Medication;
  strength: string;
  subtitle: string;
  detail?: string;
}

export function DoseSummaryRow({
  medication,
  strength,
  subtitle,
  detail,
}: DoseSummaryRowProps): ReactElement {
  return (
    <Row
      title={formatMedicationName(medication.name, strength)}
      subtitle={subtitle}
      leading={<MedicationIcon medication={medication} />}
    >
      {Boolean(detail) && <Text>{detail}</Text>}
    </Row>
  );
}
