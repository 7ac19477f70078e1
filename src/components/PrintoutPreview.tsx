import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PrintoutState } from '../services/PrintoutController';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { usePlatform } from '../ui/PlatformContext';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';

const RENDERING_MESSAGE = 'Making the PDF…';

function PdfPages({ uri, label }: { uri: string; label: string }): ReactElement {
  const { PdfView } = usePlatform().views;
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  if (hasFailed) {
    return (
      <ScrollView>
        <Notice
          icon={FileText}
          title="The preview didn’t open"
          message="You can still print or share the PDF."
        />
      </ScrollView>
    );
  }
  return (
    <View style={[styles.pages, { borderColor: colors.separator }]}>
      <PdfView uri={uri} label={label} backgroundColor={colors.separator} onError={handleError} />
    </View>
  );
}

interface PrintoutPreviewProps {
  state: Exclude<PrintoutState, { kind: 'failed' }>;
  title: string;
}

/** Fills its parent with the PDF's pages, or with the progress of rendering them. */
export function PrintoutPreview({ state, title }: PrintoutPreviewProps): ReactElement {
  if (state.kind === 'ready') {
    return <PdfPages key={state.uri} uri={state.uri} label={`${title} preview`} />;
  }
  if (state.progressFraction === null) return <LoadingState message={RENDERING_MESSAGE} />;
  return (
    <View style={styles.progress}>
      <ProgressBar label={RENDERING_MESSAGE} fraction={state.progressFraction} />
      <Text color="textSecondary" isCentered>
        {RENDERING_MESSAGE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden', borderWidth: 1, borderRadius: RADII.field },
  progress: { flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
});
