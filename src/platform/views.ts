import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

import type { ToastRequest } from './feedback';

export interface AnnouncementProps {
  message: string;
}

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in `date` mode, `HH:mm` in `time` mode. No time zone applies. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  accentColor: string;
}

export interface FileImageProps {
  uri: string;
  /** Null for a decorative image. */
  label: string | null;
  contentFit: 'cover' | 'contain';
  /** Decodes at full resolution instead of at the view's size. */
  isZoomable?: boolean;
  style: StyleProp<ImageStyle>;
}

export interface PdfViewProps {
  uri: string;
  label: string;
  backgroundColor: string;
  onError: () => void;
}

export interface SwitchIndicatorProps {
  value: boolean;
  onColor: string;
  offColor: string;
}

export interface ToastHostProps {
  renderToast: (request: ToastRequest) => ReactNode;
}

export interface NativeViews {
  /** Speaks through VoiceOver, because iOS ignores the `alert` role and `aria-live`. */
  Announcement: ComponentType<AnnouncementProps>;
  /** A compact control that shows the value and opens the system picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  FileImage: ComponentType<FileImageProps>;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** The root view of a screen that is presented as a sheet. */
  SheetContainer: ComponentType<PropsWithChildren>;
  /** Shows a switch's position. The enclosing control handles presses. */
  SwitchIndicator: ComponentType<SwitchIndicatorProps>;
  /** Draws the current toast above every screen and sheet. */
  ToastHost: ComponentType<ToastHostProps>;
}
