import { NavigationContainerRefContext } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import Split from 'lucide-react-native/icons/split';
import { observer } from 'mobx-react-lite';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveFieldConflict, type OpenConflict } from '../store/conflicts';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { usePlatform } from '../ui/PlatformContext';
import { HorizontalStack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { describeConflict, type VersionText } from './conflictText';
import { requestConfirmation } from './requestConfirmation';
import { useWriteFeedback } from './useWriteFeedback';

/** Both values of one conflict. Only a member who can edit gets the buttons that resolve it. */
export const ConflictCard = observer(function ConflictCard({
  conflict,
}: {
  conflict: OpenConflict;
}) {
  const container = useContext(NavigationContainerRefContext);
  const binderStore = useBinderStore();
  const { colors, isLargeText } = useTheme();
  const { dialogs, haptics, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const { title, versions } = describeConflict(binderStore, conflict, useTimeDisplay());
  const { canEdit } = binderStore;

  const confirmChoice = ({ value, actionLabel }: VersionText) =>
    requestConfirmation(dialogs, {
      title: 'Settle this for everyone?',
      message: value,
      confirmLabel: actionLabel,
      cancelLabel: 'Not now',
    });

  const chooseVersion = async (version: VersionText) => {
    // An urgent conflict shows beside Today's check-offs, where a stray tap could change a dose.
    if (conflict.isUrgent && !(await confirmChoice(version))) return;
    const { choice } = version;
    if (!reportWrite(resolveFieldConflict(binderStore, conflict.id, choice))) return;
    haptics.play('success');
    toasts.show({ message: 'Settled for everyone' });
    // An open form still holds the value that was just replaced.
    const options: NativeStackNavigationOptions | undefined = container?.getCurrentOptions();
    if (choice === 'losing' && options?.presentation === 'modal') container?.goBack();
  };

  return (
    <View style={[styles.card, { backgroundColor: colors.warningTint }]}>
      <View style={styles.header}>
        <HorizontalStack>
          {!isLargeText && <Icon icon={Split} color="warning" />}
          <Text variant="bodyStrong" color="warning" role="heading">
            {title}
          </Text>
        </HorizontalStack>
        <Text variant="secondary">
          These were saved on two iPhones before they synced.{' '}
          {canEdit ? 'Which is right?' : 'Someone who can make changes needs to choose.'}
        </Text>
      </View>
      {versions.map((version) => (
        <View key={version.choice} style={[styles.version, { backgroundColor: colors.surface }]}>
          {version.choice === 'current' && <Badge label="Showing now" tone="accent" />}
          <View>
            <Text variant="bodyStrong">{version.value}</Text>
            <Text variant="secondary" color="textSecondary">
              {version.attribution}
            </Text>
          </View>
          {canEdit && (
            <Button
              label={version.actionLabel}
              accessibilityLabel={`${version.actionLabel}: ${version.value}. ${title}`}
              variant="secondary"
              isCompact
              onPress={() => void chooseVersion(version)}
            />
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADII.card },
  header: { gap: SPACING.xs, padding: SPACING.sm },
  version: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.tile },
});
