import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/text';
import type { StagedPage } from '../../services/pageImport';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { PageView } from './PageView';

const THUMBNAIL_HEIGHT = 140;

export function DraftPages({
  pages,
  onRemove,
}: {
  pages: readonly StagedPage[];
  onRemove: (pageId: string) => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Text variant="bodyStrong">{formatCount(pages.length, 'page')}</Text>
      <FlatList
        horizontal
        data={pages}
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={styles.list}
        renderItem={({ item: { id, uri, widthPx, heightPx }, index }) => (
          <View style={[styles.tile, { backgroundColor: colors.background }]}>
            <View style={styles.thumbnail}>
              <PageView
                image={{ uri, aspectRatio: widthPx / heightPx }}
                label={`Page ${index + 1}`}
                maxWidth={170}
                maxHeight={THUMBNAIL_HEIGHT}
              />
            </View>
            <View style={styles.caption}>
              <Text variant="secondaryStrong" color="textSecondary" aria-hidden>
                {index + 1}
              </Text>
              <IconButton
                label={`Remove page ${index + 1}`}
                icon={X}
                color="textSecondary"
                onPress={() => onRemove(id)}
              />
            </View>
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  tile: { borderRadius: RADII.tile },
  thumbnail: {
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.sm,
    marginTop: SPACING.sm,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
  },
});
