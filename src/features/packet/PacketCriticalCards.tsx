import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PacketContent } from '../../print/packetContent';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { LargeText } from './LargeText';

/** An outlined card for the information that a responder reads first. */
function CriticalCard({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: colors.danger }]}>
      <LargeText variant="bodyStrong" color="danger" role="heading">
        {title}
      </LargeText>
      {children}
    </Card>
  );
}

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

const styles = StyleSheet.create({ card: { gap: SPACING.xs, borderWidth: 2 } });
