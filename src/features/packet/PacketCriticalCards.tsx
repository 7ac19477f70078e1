import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PacketContent } from '../../print/packetContent';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { LargeText } from './LargeText';
import { CriticalCard } from './PacketTextParts';

export function PacketCriticalCards({ content }: { content: PacketContent }): ReactElement {
  const { codeStatus, allergies, alerts } = content;
  return (
    <>
      <CriticalCard title="Code status">
        <Text variant="heading">{codeStatus.label}</Text>
        {codeStatus.details.map((detail, index) => (
          <LargeText key={index}>{detail}</LargeText>
        ))}
        {codeStatus.conflicts.map((conflict, index) => (
          <LargeText key={index} variant="bodyStrong" color="danger">
            {conflict}
          </LargeText>
        ))}
      </CriticalCard>
      <CriticalCard title="Allergies">
        {allergies.items.length === 0 && <Text variant="heading">{allergies.emptyText}</Text>}
        {allergies.items.map(({ id, substance, reaction }) => (
          <View key={id} accessible>
            <Text variant="heading">{substance}</Text>
            {reaction !== '' && <LargeText>{reaction}</LargeText>}
          </View>
        ))}
      </CriticalCard>
      {alerts.map(({ label, text }) => (
        <Notice key={label} icon={TriangleAlert} title={label}>
          <LargeText>{text}</LargeText>
        </Notice>
      ))}
    </>
  );
}
