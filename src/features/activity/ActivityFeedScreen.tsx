import CheckCheck from 'lucide-react-native/icons/check-check';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useShareText } from '../../components/useShareText';
import { formatActivityMessage } from '../../services/activityFeed';
import { getRemoteZoneLabel } from '../../services/timeDisplay';
import { TextButton } from '../../ui/Button';
import { RowGroupItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Footnote } from '../../ui/Section';
import { SectionListScreen } from '../../ui/SectionListScreen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ActivityRow } from './ActivityRow';
import { useActivityFeed } from './useActivityFeed';

export const ActivityFeedScreen = observer(function ActivityFeedScreen() {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  const shareText = useShareText();
  const { feed, range, rangeOptions, setRange } = useActivityFeed();

  const shareFeed = () => {
    const heading = {
      binderName: binderStore.binder.name,
      remoteZoneLabel: getRemoteZoneLabel(binderStore, device),
    };
    void shareText(formatActivityMessage(feed, heading, display, device.nowMs));
  };

  return (
    <SectionListScreen
      title="Since you last looked"
      barRight={
        feed.sections.length > 0 && (
          <TextButton
            label="Share"
            accessibilityLabel="Share as text"
            icon={Share}
            isInBar
            onPress={shareFeed}
          />
        )
      }
      header={
        <>
          <SegmentedControl
            label="Period"
            options={rangeOptions}
            value={range}
            onChange={setRange}
          />
          <Footnote>{feed.periodText}</Footnote>
          <TimeZoneNote />
        </>
      }
      sections={feed.sections}
      renderItem={(entry, position) => (
        <RowGroupItem {...position}>
          <ActivityRow entry={entry} />
        </RowGroupItem>
      )}
      onEndReached={() => undefined}
      emptyState={
        range === 'unviewed' ? (
          <EmptyState
            icon={CheckCheck}
            tone="accent"
            title="You’re caught up"
            message="Nothing new has reached this iPhone. You can still read or share the last day or week."
            action={{ label: 'See the last day', onPress: () => setRange('day') }}
          />
        ) : (
          <EmptyState
            icon={Newspaper}
            tone="violet"
            title="Nothing recorded"
            message="Notes, doses, medication changes and tasks from this period appear here."
          />
        )
      }
    />
  );
});
