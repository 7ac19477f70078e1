import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Image, TextInput, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type {
  AnnouncementProps,
  DateTimePickerProps,
  FileImageProps,
  NativeViews,
  PdfViewProps,
  SwitchIndicatorProps,
} from '../../src/platform/views';

const FAKE_INSETS = { top: 50, right: 0, bottom: 28, left: 0 };

function Announcement({ message }: AnnouncementProps): null {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return null;
}

function SafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={FAKE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={{ flex: 1, paddingTop: FAKE_INSETS.top, backgroundColor: '#6B6A66' }}>
      <View
        style={{ flex: 1, overflow: 'hidden', borderTopLeftRadius: 24, borderTopRightRadius: 24 }}
      >
        {children}
      </View>
    </View>
  );
}

/** A test picks a value with `fireEvent.changeText`. */
function DateTimePicker({ label, value, onChange }: DateTimePickerProps): ReactElement {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function FileImage({ uri, label, contentFit, style }: FileImageProps): ReactElement {
  return <Image source={{ uri }} alt={label ?? undefined} resizeMode={contentFit} style={style} />;
}

function PdfView({ label }: PdfViewProps): ReactElement {
  return <View accessible role="img" aria-label={label} />;
}

function SwitchIndicator({ value, onColor, offColor }: SwitchIndicatorProps): ReactElement {
  return (
    <View
      style={{
        width: 51,
        padding: 2,
        borderRadius: 16,
        alignItems: value ? 'flex-end' : 'flex-start',
        backgroundColor: value ? onColor : offColor,
      }}
    >
      <View style={{ width: 27, height: 27, borderRadius: 14, backgroundColor: 'white' }} />
    </View>
  );
}

export const fakeViews: Omit<NativeViews, 'ToastHost'> = {
  Announcement,
  DateTimePicker,
  FileImage,
  PdfView,
  SafeAreaProvider,
  SheetContainer,
  SwitchIndicator,
};
