import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { LogFlagBadges } from '../../components/LogFlagBadges';
import { MemberAvatar } from '../../components/MemberAvatar';
import { useAppNavigation } from '../../components/routes';
import { listLogFlags } from '../../domain/labels';
import type { LogEntry } from '../../domain/records';
import { formatInstantTime } from '../../domain/timeFormat';
import { useCardStyle } from '../../ui/Card';
import { Pressable } from '../../ui/Pressable';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

export const LogEntryCard = observer(function LogEntryCard({ entry }: { entry: LogEntry }) {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { isLargeText } = useTheme();
  const style = [useCardStyle(), styles.card];
  const authorName = binderStore.getMemberName(entry.createdBy);
  const timeText = formatInstantTime(entry.occurredAt, useTimeDisplay());
  const flags = listLogFlags(entry);
  const label = [`Note by ${authorName}`, timeText, ...flags.map((flag) => flag.label), entry.text]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <HorizontalStack overflow="wrap">
        {!isLargeText && <MemberAvatar memberId={entry.createdBy} size={28} />}
        <Text variant="bodyStrong">{authorName}</Text>
        <Text variant="secondary" color="textSecondary">
          {timeText}
        </Text>
      </HorizontalStack>
      {entry.text !== '' && <Text>{entry.text}</Text>}
      <LogFlagBadges flags={flags} />
    </>
  );
  const openForm = () =>
    navigation.navigate('LogEntryForm', { binderId: binderStore.binderId, logEntryId: entry.id });

  return binderStore.canEdit ? (
    <Pressable label={label} onPress={openForm} style={style}>
      {content}
    </Pressable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACING.sm, padding: SPACING.lg } });
