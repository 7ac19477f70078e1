import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NONE_RECORDED } from '../../print/pageParts';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { HorizontalStack } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { LargeText } from './LargeText';

type Line = string | null | false;

interface TextItemProps {
  title?: string;
  lines?: Line[];
  /** Lines that need emphasis. */
  notes?: string[];
  footnote?: Line;
  trailing?: ReactNode;
}

/** VoiceOver reads the text as one element. */
export function TextItem({
  title,
  lines = [],
  notes = [],
  footnote,
  trailing,
}: TextItemProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <HorizontalStack overflow="stack" style={styles.item}>
      <View accessible style={[styles.text, !isLargeText && styles.inlineText]}>
        {Boolean(title) && <LargeText variant="bodyStrong">{title}</LargeText>}
        {lines.filter(Boolean).map((line, index) => (
          <LargeText key={index}>{line}</LargeText>
        ))}
        {notes.map((note, index) => (
          <LargeText key={index} variant="bodyStrong" color="warning">
            {note}
          </LargeText>
        ))}
        {Boolean(footnote) && <LargeText color="textSecondary">{footnote}</LargeText>}
      </View>
      {trailing}
    </HorizontalStack>
  );
}

export function TextSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const isEmpty = Children.toArray(children).length === 0;
  return (
    <Section title={title}>
      <RowGroup>{isEmpty ? <TextItem footnote={NONE_RECORDED} /> : children}</RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { gap: 2 },
  inlineText: { flex: 1 },
});
