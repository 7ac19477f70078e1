import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { DOCUMENT_CATEGORY_LABELS } from '../../domain/labels';
import type { Document } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { findPageImage } from '../../store/documents';
import { updateDocument } from '../../store/documentWrites';
import { Badge } from '../../ui/Badge';
import { useCardStyle } from '../../ui/Card';
import { Pressable } from '../../ui/Pressable';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { BAR_MAX_SCALE, RADII, SPACING } from '../../ui/tokens';
import { MissingPage } from './MissingPage';
import { PageView } from './PageView';
import { useDocumentWriteFeedback } from './useDocumentWriteFeedback';

const THUMBNAIL_HEIGHT = 136;

export const DocumentTile = observer(function DocumentTile({ document }: { document: Document }) {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const reportWrite = useDocumentWriteFeedback();
  const cardStyle = useCardStyle();
  const { colors, isLargeText } = useTheme();
  const { id, title, category, pageCount, isInPacket } = document;
  const image = findPageImage(binderStore, id, 0);
  const categoryLabel = DOCUMENT_CATEGORY_LABELS[category];
  const pageCountLabel = formatCount(pageCount, 'page');

  return (
    <View style={[cardStyle, styles.tile]}>
      <Pressable
        label={`Open ${title}, ${categoryLabel}, ${pageCountLabel}${image ? '' : ', not downloaded yet'}`}
        onPress={() =>
          navigation.navigate('DocumentViewer', { binderId: binderStore.binderId, documentId: id })
        }
        style={styles.content}
      >
        <View style={[styles.thumbnail, { backgroundColor: colors.separator }]}>
          {image ? (
            <PageView
              image={image}
              label={null}
              maxWidth={isLargeText ? 240 : 132}
              maxHeight={THUMBNAIL_HEIGHT - SPACING.xl}
            />
          ) : (
            <MissingPage />
          )}
          {image && pageCount > 1 && (
            <View style={styles.pageCount}>
              <Badge label={pageCountLabel} tone="accent" maxScale={BAR_MAX_SCALE} />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={isLargeText ? undefined : 3}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {categoryLabel}
          </Text>
        </View>
      </Pressable>
      <View style={[styles.packet, (isLargeText || !binderStore.canEdit) && styles.paddedPacket]}>
        {binderStore.canEdit ? (
          <SwitchRow
            label="Packet"
            accessibilityLabel={`Include ${title} in the packet`}
            value={isInPacket}
            onChange={(value) =>
              reportWrite(updateDocument(binderStore, id, { isInPacket: value }), pageCount)
            }
          />
        ) : (
          <Badge
            label={isInPacket ? 'In packet' : 'Not in packet'}
            tone={isInPacket ? 'accent' : 'neutral'}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-start' },
  thumbnail: {
    minHeight: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  pageCount: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
  text: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  packet: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  paddedPacket: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
