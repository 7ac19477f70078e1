import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PacketContent } from '../../print/packetContent';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { CriticalCard } from './PacketTextParts';

export function PacketCriticalCards({ content }: { content: PacketContent }): ReactElement {
  const { codeStatus, allergies, alerts } = content;
  return (
    <>
      <CriticalCard title="Code status">
        <Text variant="heading">{codeStatus.label}</Text>
        {codeStatus.details.map((detail, index) => (
          <Text key={index}>{detail}</Text>
        ))}
        {codeStatus.conflicts.map((conflict, index) => (
          <Text key={index} variant="bodyStrong" color="danger">
            {conflict}
          </Text>
        ))}
      </CriticalCard>
      <CriticalCard title="Allergies">
        {allergies.items.length === 0 && <Text variant="heading">{allergies.emptyText}</Text>}
        {allergies.items.map(({ id, substance, reaction }) => (
          <View key={id} accessible>
            <Text variant="heading">{substance}</Text>
            {reaction !== '' && <Text>{reaction}</Text>}
          </View>
        ))}
      </CriticalCard>
      {alerts.map(({ label, text }) => (
        <Notice key={label} icon={TriangleAlert} title={label}>
          <Text>{text}</Text>
        </Notice>
      ))}
    </>
  );
}
