import { useIsFocused } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBinderStore } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import { useAppNavigation, type RouteProps } from '../../components/routes';
import { DOCUMENT_CATEGORY_LABELS } from '../../domain/labels';
import type { Document } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { RESTORE_DAY_COUNT } from '../../store/deletedItems';
import { findPageImage } from '../../store/documents';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenFrame, ScreenTitle } from '../../ui/Screen';
import { VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { MissingPage } from './MissingPage';
import { PageView } from './PageView';

const MAX_ZOOM_SCALE = 5;

const ViewerPage = observer(function ViewerPage({
  document,
  pageIndex,
}: {
  document: Document;
  pageIndex: number;
}) {
  const image = findPageImage(useBinderStore(), document.id, pageIndex);
  const { width } = useSafeAreaFrame();
  const label = `Page ${pageIndex + 1} of ${document.pageCount}`;
  return (
    <View style={styles.page}>
      {image ? (
        <PageView
          image={image}
          label={`${document.title}, ${label}`}
          maxWidth={width - 2 * SPACING.sm}
          isZoomable
        />
      ) : (
        <Card style={styles.missingPage}>
          <MissingPage message="It will appear after this iPhone syncs." />
        </Card>
      )}
      <Text variant="caption" color="textSecondary" isCentered aria-hidden={image !== null}>
        {label}
      </Text>
    </View>
  );
});

export const DocumentViewerScreen = observer(function DocumentViewerScreen({
  route,
}: RouteProps<'DocumentViewer'>) {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const document = binderStore.findRecord('document', route.params.documentId);

  // After this member deletes the document in the edit sheet, there is nothing to return to.
  const isFocused = useIsFocused();
  const deletion = binderStore.findRecordIncludingDeleted('document', route.params.documentId)
    ?.fieldTimestamps.deletedAt;
  const isDeletedHere = !document && deletion?.deviceId === binderStore.store.deviceId;
  useEffect(() => {
    if (isFocused && isDeletedHere) navigation.goBack();
  }, [isFocused, isDeletedHere, navigation]);

  if (!document) {
    return (
      <Screen>
        <EmptyState
          icon={FileX}
          tone="neutral"
          title="This document was deleted"
          message={`It stays in Recently deleted for ${RESTORE_DAY_COUNT} days.`}
        />
      </Screen>
    );
  }

  const subtitle = joinDetails([
    DOCUMENT_CATEGORY_LABELS[document.category],
    document.isInPacket && 'in the packet',
    `added by ${binderStore.getMemberName(document.createdBy)}`,
  ]);
  return (
    <ScreenFrame
      barRight={
        binderStore.canEdit && (
          <TextButton
            label="Edit"
            accessibilityLabel="Edit document"
            isInBar
            onPress={() => navigation.navigate('EditDocument', route.params)}
          />
        )
      }
    >
      {/* Unlike FlashList, FlatList accounts for the zoom scale when it chooses rows to render. */}
      <FlatList
        data={Array.from({ length: document.pageCount }, (_, pageIndex) => pageIndex)}
        keyExtractor={String}
        renderItem={({ item }) => <ViewerPage document={document} pageIndex={item} />}
        maximumZoomScale={MAX_ZOOM_SCALE}
        // A decoded page takes about 15 MB.
        initialNumToRender={2}
        windowSize={3}
        contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
        ListHeaderComponent={
          <VerticalStack style={styles.header}>
            <ScreenTitle title={document.title} subtitle={subtitle} />
            <ConflictNotice targetId={document.id} />
          </VerticalStack>
        }
      />
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  page: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
  missingPage: { minHeight: 320, justifyContent: 'center' },
});
