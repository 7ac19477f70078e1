import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { SyncProblem } from '../sync/syncStatus';
import { Icon } from '../ui/Icon';
import { HorizontalStack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { describeSyncProblem, formatDownloadProgress } from './syncText';

interface DownloadProgressProps {
  recordCount: number;
  problem: SyncProblem | null;
}

/** Has no bar, because CloudKit does not report how many records a zone holds. */
export function DownloadProgress({ recordCount, problem }: DownloadProgressProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const title = problem ? 'Download paused' : 'Downloading';
  const problemText = problem && describeSyncProblem(problem);
  const detail = problemText
    ? `${problemText.title}. ${problemText.message}`
    : formatDownloadProgress(recordCount);
  const indicator = problem ? (
    <Icon icon={CloudOff} color="warning" />
  ) : (
    <ActivityIndicator aria-hidden color={colors.accent} />
  );
  return (
    <HorizontalStack gap="md" accessible role="progressbar" aria-label={`${title}. ${detail}`}>
      {!isLargeText && indicator}
      <View style={{ flex: 1 }}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      </View>
    </HorizontalStack>
  );
}
