import type { ReactElement } from 'react';

import { CallButton } from '../../components/CallButton';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { capitalizeFirst, formatCount, joinDetails, preventLineBreaks } from '../../domain/text';
import type { MedicationLine } from '../../print/medicationLines';
import type { PacketContact, PacketContent } from '../../print/packetContent';
import { DISCLAIMER, formatCountedTitle } from '../../print/pageParts';
import { formatPersonDetails } from '../../print/printoutHeader';
import { Card } from '../../ui/Card';
import { Footnote } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { LargeText } from './LargeText';
import { PacketCriticalCards } from './PacketCriticalCards';
import { TextItem, TextSection } from './PacketTextParts';

function MedicationItem({ line }: { line: MedicationLine }): ReactElement {
  const { name, dose, frequency, times, instructions, purpose, notes, lastDose } = line;
  return (
    <TextItem
      title={name}
      lines={[dose, joinDetails([frequency, times]), instructions, purpose && `For: ${purpose}`]}
      notes={notes}
      footnote={
        lastDose
          ? `Last recorded dose:\n${joinDetails([lastDose.time, lastDose.amount])}`
          : 'No dose recorded'
      }
    />
  );
}

function ContactItem({ contact }: { contact: PacketContact }): ReactElement {
  return (
    <TextItem
      title={contact.name}
      lines={[capitalizeFirst(contact.relationship), preventLineBreaks(contact.phone)]}
      trailing={<CallButton contact={contact} />}
    />
  );
}

interface PacketTextViewProps {
  content: PacketContent;
  syncText: string;
}

/** The packet's summary as native text, which needs no PDF. */
export function PacketTextView({ content, syncText }: PacketTextViewProps): ReactElement {
  const { header, address, medications, flaggedNotes, healthCareAgent, preferredHospital } =
    content;
  return (
    <>
      <Card style={{ gap: SPACING.xs }}>
        <Text variant="heading" role="heading">
          {header.personName}
        </Text>
        <LargeText>{formatPersonDetails(header, content.personDetails)}</LargeText>
        {address !== '' && <LargeText>{address}</LargeText>}
      </Card>
      <PacketCriticalCards content={content} />
      <TextSection title={formatCountedTitle('Current medications', medications.lines.length)}>
        {medications.conflicts.length > 0 && <TextItem notes={medications.conflicts} />}
        {medications.lines.map((line) => (
          <MedicationItem key={line.id} line={line} />
        ))}
      </TextSection>
      <TextSection title="Conditions">
        {content.conditions.length > 0 && <TextItem lines={content.conditions} />}
      </TextSection>
      <TextSection title="On a usual day">
        {content.usualState.length > 0 && <TextItem lines={content.usualState} />}
      </TextSection>
      <TextSection title={formatCountedTitle('Flagged in the last 7 days', flaggedNotes.length)}>
        {flaggedNotes.map(({ id, flags, text, time }) => (
          <TextItem key={id} title={flags} lines={[text]} footnote={time} />
        ))}
      </TextSection>
      {healthCareAgent && (
        <TextSection title="Health care agent">
          <ContactItem contact={healthCareAgent} />
        </TextSection>
      )}
      <TextSection title="Emergency contacts">
        {content.emergencyContacts.map((contact) => (
          <ContactItem key={contact.id} contact={contact} />
        ))}
      </TextSection>
      <TextSection title="Insurance and hospital">
        {content.insurance.map(({ id, carrier, numbers }) => (
          <TextItem key={id} title={carrier} lines={[numbers]} />
        ))}
        {preferredHospital !== '' && (
          <TextItem title={preferredHospital} footnote="Preferred hospital" />
        )}
      </TextSection>
      <TextSection title="Attached">
        {content.attachments.map(({ documentId, title, pageCount }) => (
          <TextItem key={documentId} title={title} footnote={formatCount(pageCount, 'page')} />
        ))}
      </TextSection>
      <TimeZoneNote />
      <Footnote>{[syncText, content.reviewedText, DISCLAIMER].filter(Boolean).join('. ')}</Footnote>
    </>
  );
}
