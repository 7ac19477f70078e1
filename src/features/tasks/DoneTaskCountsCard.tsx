import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { getMemberTone, MemberAvatar } from '../../components/MemberAvatar';
import { getDoneTaskCounts } from '../../store/tasks';
import { Card } from '../../ui/Card';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING, TONES } from '../../ui/tokens';

export const DoneTaskCountsCard = observer(function DoneTaskCountsCard() {
  const binderStore = useBinderStore();
  const { colors } = useTheme();
  const { totalCount, memberCounts } = getDoneTaskCounts(binderStore);
  const getMemberColor = (memberId: string) =>
    colors[TONES[getMemberTone(binderStore, memberId)].foreground];

  return (
    <Card>
      <Text variant="heading" role="heading">
        {totalCount.toLocaleString('en-US')} done together
      </Text>
      <View
        aria-hidden
        style={[styles.bar, totalCount === 0 && { backgroundColor: colors.separator }]}
      >
        {memberCounts.map(({ memberId, doneCount }) => (
          <View
            key={memberId}
            style={{ flex: doneCount, backgroundColor: getMemberColor(memberId) }}
          />
        ))}
      </View>
      <HorizontalStack overflow="wrap" style={styles.legend}>
        {totalCount === 0 && <Text color="textSecondary">Finished tasks add up here.</Text>}
        {memberCounts.map(({ memberId, doneCount }) => (
          <HorizontalStack
            key={memberId}
            accessible
            aria-label={`${binderStore.getMemberName(memberId)}: ${doneCount} done`}
            style={styles.member}
          >
            <MemberAvatar memberId={memberId} size={28} />
            <Text>{binderStore.getMemberName(memberId)}</Text>
            <Text variant="bodyStrong" style={styles.count}>
              {doneCount.toLocaleString('en-US')}
            </Text>
          </HorizontalStack>
        ))}
      </HorizontalStack>
    </Card>
  );
});

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADII.pill },
  legend: { minHeight: 28 },
  member: { maxWidth: '100%', paddingRight: SPACING.md },
  count: { flexShrink: 0 },
});
