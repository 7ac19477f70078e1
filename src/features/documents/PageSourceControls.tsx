import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Image from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { usePlatform } from '../../ui/PlatformContext';

const SOURCES = [
  {
    value: 'camera',
    label: 'Scan with the camera',
    description: 'Photograph and crop each page',
    icon: Camera,
    tone: 'accent',
  },
  {
    value: 'photos',
    label: 'Choose a photo',
    description: 'From your photo library',
    icon: Image,
    tone: 'violet',
  },
  {
    value: 'files',
    label: 'Choose a file',
    description: 'PDF, JPEG, PNG or HEIC',
    icon: FolderOpen,
    tone: 'blue',
  },
] as const;

export type PageSource = (typeof SOURCES)[number]['value'];

interface PageSourceProps {
  onChoose: (source: PageSource) => void;
}

export function PageSourceList({ onChoose }: PageSourceProps): ReactElement {
  return (
    <RowGroup>
      {SOURCES.map(({ value, label, description, icon, tone }) => (
        <LinkRow
          key={value}
          title={label}
          subtitle={description}
          icon={icon}
          tone={tone}
          onPress={() => onChoose(value)}
        />
      ))}
    </RowGroup>
  );
}

export function MorePagesButtons({
  isScanning,
  onChoose,
}: PageSourceProps & { isScanning: boolean }): ReactElement {
  const { dialogs } = usePlatform();
  const chooseSource = async () => {
    const source = await dialogs.showActionSheet({
      title: 'Add pages',
      actions: SOURCES.map(({ value, label }) => ({ value, label })),
      cancelLabel: 'Cancel',
    });
    if (source !== null) onChoose(source);
  };
  return (
    <>
      {isScanning && (
        <Button label="Scan next page" icon={Camera} isCompact onPress={() => onChoose('camera')} />
      )}
      <Button
        label={isScanning ? 'Add pages another way' : 'Add pages'}
        icon={Plus}
        variant="secondary"
        isCompact
        onPress={() => void chooseSource()}
      />
    </>
  );
}
