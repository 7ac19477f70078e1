import type { ReactElement } from 'react';

import type { ImportProgress } from '../../services/pageImport';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

export function ImportProgressCard({
  progress: { pageIndex, pageCount },
  onCancel,
}: {
  progress: ImportProgress;
  onCancel: () => void;
}): ReactElement {
  const label = pageCount > 1 ? `Adding page ${pageIndex + 1} of ${pageCount}…` : 'Adding…';
  return (
    <Card>
      <Text variant="bodyStrong">{label}</Text>
      <ProgressBar label={label} fraction={pageIndex / pageCount} />
      <Button label="Stop adding" variant="secondary" isCompact onPress={onCancel} />
    </Card>
  );
}
