import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Files from 'lucide-react-native/icons/files';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { useCardStyle } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING, type Tone } from '../../ui/tokens';
import { getSectionSummaries, type SectionName } from './sectionSummaries';

const SECTIONS: { name: SectionName; title: string; icon: LucideIcon; tone: Tone }[] = [
  { name: 'Appointments', title: 'Appointments', icon: CalendarDays, tone: 'blue' },
  { name: 'Tasks', title: 'Tasks', icon: ListChecks, tone: 'accent' },
  { name: 'Documents', title: 'Documents', icon: Files, tone: 'warning' },
  { name: 'Contacts', title: 'Contacts', icon: Phone, tone: 'violet' },
  { name: 'Profile', title: 'Profile', icon: IdCard, tone: 'danger' },
  { name: 'Members', title: 'Circle', icon: Users, tone: 'accent' },
];

/** Above this scale, "Appointments" no longer fits half of a 375 pt screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export const SectionGrid = observer(function SectionGrid() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const cardStyle = useCardStyle();
  const { fontScale, isLargeText } = useTheme();
  const summaries = getSectionSummaries(binderStore, useServices().device.nowMs, useTimeDisplay());
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';

  return (
    <View style={styles.grid}>
      {SECTIONS.filter(({ name }) => name !== 'Members' || binderStore.isOwner).map(
        ({ name, title, icon, tone }) => (
          <Pressable
            key={name}
            label={`${title}, ${summaries[name]}`}
            onPress={() => navigation.navigate(name, { binderId: binderStore.binderId })}
            style={[cardStyle, styles.tile, { flexBasis }]}
          >
            {!isLargeText && <IconTile icon={icon} tone={tone} />}
            <View>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="secondary" color="textSecondary">
                {summaries[name]}
              </Text>
            </View>
          </Pressable>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, justifyContent: 'flex-start', gap: SPACING.md, padding: SPACING.lg },
});
