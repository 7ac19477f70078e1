import { Image } from 'expo-image';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, Switch, View } from 'react-native';
import Pdf from 'react-native-pdf';
import {
  initialWindowMetrics,
  SafeAreaProvider as NativeSafeAreaProvider,
} from 'react-native-safe-area-context';

import type {
  AnnouncementProps,
  FileImageProps,
  NativeViews,
  PdfViewProps,
  SwitchIndicatorProps,
} from '../views';
import { DateTimePicker } from './DateTimePicker';
import type { ModalTransitions } from './ModalTransitions';

/** Queued, so that the errors of several fields do not interrupt one another. */
function Announcement({ message }: AnnouncementProps): null {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
  return null;
}

function FileImage({ uri, label, contentFit, isZoomable, style }: FileImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      // A disk cache would keep a copy of a document after its binder is removed.
      cachePolicy="memory"
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      accessible={label !== null}
      accessibilityLabel={label ?? undefined}
      accessibilityIgnoresInvertColors
      style={style}
    />
  );
}

function PdfView({ uri, label, backgroundColor, onError }: PdfViewProps): ReactElement {
  // The library percent-decodes twice, and crashes when the second pass meets a literal "%".
  const source = { uri: uri.replaceAll('%', '%25') };
  return (
    <View accessible role="img" aria-label={label} style={styles.fill}>
      <Pdf
        key={uri}
        source={source}
        fitPolicy={0}
        maxScale={5}
        renderActivityIndicator={() => <ActivityIndicator />}
        onError={() => onError()}
        style={[styles.fill, { backgroundColor }]}
      />
    </View>
  );
}

/** With initial metrics, the first frame renders without waiting for a native layout event. */
function SafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <NativeSafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </NativeSafeAreaProvider>
  );
}

function SwitchIndicator({ value, onColor, offColor }: SwitchIndicatorProps): ReactElement {
  return <Switch value={value} trackColor={{ true: onColor }} ios_backgroundColor={offColor} />;
}

export function createViews(transitions: ModalTransitions): Omit<NativeViews, 'ToastHost'> {
  function SheetContainer({ children }: PropsWithChildren): ReactElement {
    useLayoutEffect(() => {
      transitions.recordStart();
      return () => transitions.recordStart();
    }, []);
    return <View style={styles.fill}>{children}</View>;
  }

  return {
    Announcement,
    DateTimePicker,
    FileImage,
    PdfView,
    SafeAreaProvider,
    SheetContainer,
    SwitchIndicator,
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
