import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatCount, joinDetails } from '../domain/text';
import { ScreenFrame, ScreenTitle } from '../ui/Screen';
import { useTheme } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { PrintoutButtons } from './PrintoutButtons';
import { PrintoutFailureNotice, type PrintoutFallback } from './PrintoutFailureNotice';
import { PrintoutPreview } from './PrintoutPreview';
import type { PrintoutHandle } from './usePrintout';

interface PrintoutScreenProps {
  handle: PrintoutHandle;
  title: string;
  /** Follows the page count. */
  subtitle: string;
  isEmergency?: boolean;
  fallback?: PrintoutFallback;
  /** Replaces the PDF preview. */
  textView?: ReactNode;
}

/** A PDF's preview with Print and Share. `children` are controls and notices above it. */
export function PrintoutScreen({
  handle,
  title,
  subtitle,
  isEmergency,
  fallback,
  textView,
  children,
}: PropsWithChildren<PrintoutScreenProps>): ReactElement {
  const { isLargeText } = useTheme();
  const { state } = handle;
  const pageCountText = state.kind === 'ready' && formatCount(state.pageCount, 'page');
  const previewState = textView || state.kind === 'failed' ? null : state;
  return (
    <ScreenFrame
      barTitle={isLargeText ? title : undefined}
      footer={<PrintoutButtons handle={handle} isEmergency={isEmergency} />}
    >
      {/* The key scrolls a failure into view from anywhere in a long `textView`. */}
      <ScrollView
        key={String(state.kind === 'failed')}
        alwaysBounceVertical={false}
        style={previewState && styles.abovePreview}
        contentContainerStyle={styles.content}
      >
        {!isLargeText && (
          <ScreenTitle title={title} subtitle={joinDetails([pageCountText, subtitle])} />
        )}
        <PrintoutFailureNotice handle={handle} fallback={fallback} />
        {children}
        {textView}
      </ScrollView>
      {previewState && (
        <View style={styles.preview}>
          <PrintoutPreview state={previewState} title={title} />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  abovePreview: { flexGrow: 0, maxHeight: '60%' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  preview: { flex: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
