import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../../components/AddButton';
import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useTierGate } from '../../components/useTierGate';
import { MAX_PACKET_PAGE_COUNT } from '../../domain/limits';
import type { Document } from '../../domain/records';
import { countPacketPages, listDocuments, listPacketDocuments } from '../../store/documents';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { describePacketDocumentCount } from './documentMessages';
import { DocumentTile } from './DocumentTile';

function splitIntoRows(documents: Document[], columnCount: number): Document[][] {
  return Array.from({ length: Math.ceil(documents.length / columnCount) }, (_, rowIndex) =>
    documents.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export const DocumentsScreen = observer(function DocumentsScreen() {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const runWithinTier = useTierGate();
  const { isLargeText } = useTheme();
  const { binderId, canEdit } = binderStore;
  const columnCount = isLargeText ? 1 : 2;
  const documents = listDocuments(binderStore);
  const packetDocumentCount = listPacketDocuments(binderStore).length;
  const packetPageCount = countPacketPages(binderStore);

  const addDocument = () =>
    runWithinTier({ limit: 'documents', binderStore }, () =>
      navigation.navigate('NewDocument', { binderId }),
    );
  const orderButton = canEdit && packetDocumentCount > 1 && (
    <Button
      label="Change packet order"
      icon={ArrowUpDown}
      variant="secondary"
      onPress={() => navigation.navigate('PacketOrder', { binderId })}
    />
  );

  return (
    <ListScreen
      title="Documents"
      subtitle={documents.length > 0 ? describePacketDocumentCount(packetDocumentCount) : undefined}
      barRight={canEdit && <AddButton label="Add document" onPress={addDocument} />}
      header={
        <>
          {/* Members who are offline can each add to the packet and pass the limit together. */}
          {canEdit && packetPageCount > MAX_PACKET_PAGE_COUNT && (
            <Notice
              title={`The packet has ${packetPageCount} attached pages`}
              message={`It’s made for up to ${MAX_PACKET_PAGE_COUNT}. Turn off Packet on a document that’s less urgent.`}
            />
          )}
          {isLargeText && orderButton}
        </>
      }
      footer={!isLargeText && orderButton}
      list={{
        data: splitIntoRows(documents, columnCount),
        keyExtractor: (row) => row.map(({ id }) => id).join(),
        renderItem: ({ item: row }) => (
          <View style={styles.row}>
            {row.map((document) => (
              <DocumentTile key={document.id} document={document} />
            ))}
            {row.length < columnCount && <View style={styles.emptyCell} />}
          </View>
        ),
      }}
      emptyState={
        <EmptyState
          icon={Files}
          tone="warning"
          title="No documents yet"
          message={
            canEdit
              ? 'Keep the advance directive, power of attorney and insurance cards here, ready to print.'
              : 'Documents that your family adds will show here.'
          }
          action={
            canEdit ? { label: 'Add a document', icon: Plus, onPress: addDocument } : undefined
          }
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.md },
  emptyCell: { flex: 1 },
});
