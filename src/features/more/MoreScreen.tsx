import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Hospital from 'lucide-react-native/icons/hospital';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useTabScreenProps } from '../../components/useTabScreenProps';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SectionGrid } from './SectionGrid';

export const MoreScreen = observer(function MoreScreen() {
  const { navigate } = useAppNavigation();
  const { binderId, canEdit, access } = useBinderStore();
  const params = { binderId };

  return (
    <Screen title="More" {...useTabScreenProps()}>
      <SectionGrid />
      <Section title="Handing over">
        <RowGroup>
          <LinkRow
            title="Since you last looked"
            icon={Newspaper}
            tone="violet"
            onPress={() => navigate('ActivityFeed', params)}
          />
          <LinkRow
            title="Weekly dose chart"
            icon={Printer}
            tone="accent"
            onPress={() => navigate('DoseChart', params)}
          />
          {canEdit && (
            <LinkRow
              title="In hospital or away"
              icon={Hospital}
              tone="blue"
              onPress={() => navigate('AwayPeriodForm', params)}
            />
          )}
        </RowGroup>
      </Section>
      <Section title="This binder">
        <RowGroup>
          <LinkRow
            title="Binder settings"
            icon={BookOpen}
            tone="accent"
            onPress={() => navigate('BinderSettings', params)}
          />
          <LinkRow
            title="iCloud sync"
            icon={Cloud}
            tone="blue"
            onPress={() => navigate('SyncStatus', params)}
          />
          {access.role !== 'viewer' && (
            <LinkRow
              title="Back up"
              icon={HardDriveDownload}
              tone="violet"
              onPress={() => navigate('Backup', params)}
            />
          )}
          {canEdit && (
            <LinkRow
              title="Recently deleted"
              icon={RotateCcw}
              tone="warning"
              onPress={() => navigate('RecentlyDeleted', params)}
            />
          )}
        </RowGroup>
      </Section>
      <RowGroup>
        <LinkRow
          title="Settings"
          icon={Settings}
          tone="blue"
          onPress={() => navigate('Settings')}
        />
      </RowGroup>
    </Screen>
  );
});
