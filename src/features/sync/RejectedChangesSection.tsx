import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useShareText } from '../../components/useShareText';
import { listRejectedChanges, type RejectedChange } from '../../store/rejectedChanges';
import { dismissRejectedChanges } from '../../sync/dismissRejectedChanges';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { usePlatform } from '../../ui/PlatformContext';
import { Footnote, Section } from '../../ui/Section';
import { HorizontalStack, VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { describeRejectedChange } from './rejectedChangeText';
import { RejectedImages } from './RejectedImages';

const REASON_TEXTS: Record<RejectedChange['reason'], string> = {
  forbidden: 'You no longer had permission to make changes.',
  purged: 'This had been deleted for good.',
  unreadable: 'A newer version of the app had changed this.',
};

export const RejectedChangesSection = observer(function RejectedChangesSection() {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { dialogs } = usePlatform();
  const shareText = useShareText();
  const changes = listRejectedChanges(binderStore).map((change) => ({
    ...change,
    ...describeRejectedChange(binderStore, change, display),
  }));
  if (changes.length === 0) return null;

  const hasImages = changes.some(({ assetIds }) => assetIds?.length);
  const shareChanges = () => {
    const heading = `These weren’t saved in the binder for ${binderStore.binder.name}:`;
    const paragraphs = changes.map(({ title, lines }) => [title, ...lines].join('\n'));
    void shareText([heading, ...paragraphs].join('\n\n'));
  };
  const confirmDismissal = async () => {
    const choice = await dialogs.showActionSheet({
      title: 'Dismiss these changes?',
      message: hasImages
        ? 'This list is their only copy. Their scanned pages and photos will be deleted.'
        : 'This list is their only copy.',
      actions: [{ value: 'dismiss', label: 'Dismiss changes', isDestructive: true }],
      cancelLabel: 'Keep the list',
    });
    const changeIds = changes.map(({ id }) => id);
    if (choice === 'dismiss') await dismissRejectedChanges(binderStore, changeIds);
  };

  return (
    <Section title="Couldn’t be saved">
      <RowGroup>
        {changes.map((change) => (
          <VerticalStack key={change.id} style={{ padding: SPACING.lg }}>
            <View accessible style={{ gap: 2 }}>
              <Text variant="bodyStrong">{change.title}</Text>
              {change.lines.map((line) => (
                <Text key={line} variant="secondary">
                  {line}
                </Text>
              ))}
              <Text variant="secondary" color="warning">
                {REASON_TEXTS[change.reason]}
              </Text>
            </View>
            <RejectedImages change={change} />
          </VerticalStack>
        ))}
      </RowGroup>
      <HorizontalStack overflow="stack">
        <Button label="Share as text" icon={Share} style={{ flexGrow: 1 }} onPress={shareChanges} />
        <Button
          label="Dismiss"
          accessibilityLabel="Dismiss changes that couldn’t be saved"
          variant="secondary"
          style={{ flexGrow: 1 }}
          onPress={() => void confirmDismissal()}
        />
      </HorizontalStack>
      <Footnote>Send these to someone who can make changes, so they can enter them.</Footnote>
    </Section>
  );
});
