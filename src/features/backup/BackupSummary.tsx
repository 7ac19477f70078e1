import FileArchive from 'lucide-react-native/icons/file-archive';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';

import { useServices, useSession } from '../../components/ServicesContext';
import { formatImageCount } from '../../components/syncText';
import type { BackupManifest } from '../../domain/backupFormat';
import { getLocalDate } from '../../domain/time';
import { formatInstant } from '../../domain/timeFormat';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** Describes the backup above `children`, and what to know before restoring it below them. */
export const BackupSummary = observer(function BackupSummary({
  manifest,
  children,
}: PropsWithChildren<{ manifest: BackupManifest }>) {
  const { store } = useSession();
  const { nowMs, state } = useServices().device;
  const { timeZone, uses24HourClock } = state;
  const display = { timeZone, uses24HourClock, today: getLocalDate(nowMs, timeZone) };
  const { binderId, binderName, fullName, createdAt, missingImageCount } = manifest;
  return (
    <>
      <RowGroup>
        <Row
          title={binderName}
          subtitle={fullName}
          leading={<IconTile icon={FileArchive} tone="violet" />}
        >
          <Text variant="secondary" color="textSecondary">
            {`Saved ${formatInstant(createdAt, display)}`}
          </Text>
        </Row>
      </RowGroup>
      {children}
      <Notice
        tone="blue"
        title="Later changes aren’t in it"
        message="Doses given and medications changed since then won’t show. Look over Meds once it’s restored."
      />
      {store.findBinder(binderId) !== null && (
        <Notice
          title="You still have this binder"
          message="Restoring makes a second, separate one. A dose checked off in one won’t show in the other."
        />
      )}
      {missingImageCount > 0 && (
        <Notice
          title={`Saved without ${formatImageCount(missingImageCount)}`}
          message="The iPhone that saved this backup hadn’t downloaded everything."
        />
      )}
    </>
  );
});
