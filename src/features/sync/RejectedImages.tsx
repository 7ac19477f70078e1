import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { formatRecordTitle } from '../../domain/recordTitle';
import type { RejectedChange } from '../../store/rejectedChanges';
import { Button } from '../../ui/Button';
import { usePlatform } from '../../ui/PlatformContext';
import { HorizontalStack } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';

const THUMBNAIL_SIZE = 56;

/** The first image that `change` retains, beside the button that shares all of them. */
export function RejectedImages({ change }: { change: RejectedChange }): ReactElement | null {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const { shareSheet, toasts, views } = usePlatform();
  const { colors } = useTheme();
  const firstAssetId = change.assetIds?.[0];
  if (firstAssetId === undefined) return null;

  const uri = binderStore.getAssetUri(firstAssetId);
  const sharePhoto = () =>
    void shareSheet
      .shareFile(uri)
      .catch(() => toasts.show({ message: 'Sharing didn’t start. Try again.', isError: true }));
  const openPdf = () =>
    navigation.navigate('RejectedDocument', {
      binderId: binderStore.binderId,
      changeId: change.id,
    });
  const action =
    change.record.type === 'photo'
      ? { label: 'Share photo', icon: Share, onPress: sharePhoto }
      : {
          label: 'Share as PDF',
          accessibilityLabel: `Share as PDF: ${formatRecordTitle(change.record)}`,
          icon: FileText,
          onPress: openPdf,
        };

  return (
    <HorizontalStack gap="md" overflow="stack">
      <views.FileImage
        uri={uri}
        label={null}
        contentFit="cover"
        style={[styles.thumbnail, { borderColor: colors.separator }]}
      />
      <Button {...action} variant="secondary" isCompact style={styles.button} />
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderWidth: 1, borderRadius: 6 },
  button: { flexGrow: 1, flexShrink: 1 },
});
