import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageImage } from '../../store/documents';
import { usePlatform } from '../../ui/PlatformContext';
import { useTheme } from '../../ui/theme';

interface PageViewProps {
  image: PageImage;
  /** Null for a decorative image. */
  label: string | null;
  maxWidth: number;
  maxHeight?: number;
  isZoomable?: boolean;
}

/** A page in its own proportions, as large as fits. */
export function PageView({
  image,
  label,
  maxWidth,
  maxHeight = Infinity,
  isZoomable,
}: PageViewProps): ReactElement {
  const { FileImage } = usePlatform().views;
  const { colors } = useTheme();
  const width = Math.min(maxWidth, maxHeight * image.aspectRatio);
  const size = { width, height: width / image.aspectRatio };
  return (
    <View style={[styles.page, size, { boxShadow: `0 2px 8px ${colors.shadow}` }]}>
      <FileImage
        key={image.uri}
        uri={image.uri}
        label={label}
        contentFit="contain"
        isZoomable={isZoomable}
        style={[styles.page, size]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { borderRadius: 6 } });
