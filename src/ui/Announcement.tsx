import type { ReactElement } from 'react';

import type { AnnouncementProps } from '../platform/views';
import { usePlatform } from './PlatformContext';

/** Renders nothing. VoiceOver speaks `message` on mount and whenever it changes. */
export function Announcement({ message }: AnnouncementProps): ReactElement {
  const { views } = usePlatform();
  return <views.Announcement message={message} />;
}
