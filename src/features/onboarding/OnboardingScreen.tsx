import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileHeart from 'lucide-react-native/icons/file-heart';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../components/ServicesContext';
import { useRequest } from '../../components/useRequest';
import type { AccountStatus } from '../../platform/cloud';
import { Announcement } from '../../ui/Announcement';
import { BenefitList, type Benefit } from '../../ui/BenefitList';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Illustration } from '../../ui/Illustration';
import { Screen } from '../../ui/Screen';
import { VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

type BlockingStatus = Exclude<AccountStatus, 'available'>;

const BENEFITS: Benefit[] = [
  {
    icon: FileHeart,
    tone: 'danger',
    title: 'Ready for an emergency',
    description: 'One page with everything the hospital asks for.',
  },
  {
    icon: CircleCheck,
    tone: 'accent',
    title: 'See what has been given',
    description: 'Everyone checks off the same list.',
  },
  {
    icon: Lock,
    tone: 'blue',
    title: 'Kept in your own iCloud',
    description: 'No new account, no ads, no tracking.',
  },
];

const BLOCKING_MESSAGES: Record<BlockingStatus, { title: string; message: string }> = {
  noAccount: {
    title: 'Sign in to iCloud first',
    message:
      'Your binder is kept in your own iCloud. Open the Settings app, tap Apple Account at the top and sign in. Then come back here.',
  },
  restricted: {
    title: 'iCloud is restricted on this iPhone',
    message:
      'Screen Time or a work profile is blocking iCloud. Allow it in the Settings app, then come back here.',
  },
  temporarilyUnavailable: {
    title: 'iCloud needs your attention',
    message:
      'Open the Settings app and tap your name. It may ask for your password or for new terms. Then come back here.',
  },
  couldNotDetermine: {
    title: 'Can’t reach iCloud',
    message: 'This first step needs the internet. Check your connection and try again.',
  },
};

export function OnboardingScreen(): ReactElement {
  const { account } = useServices();
  const { isLargeText } = useTheme();
  const [status, setStatus] = useState<AccountStatus | null>(null);
  const { isRunning: isChecking, run: signIn } = useRequest(() =>
    account.signIn().then(setStatus, () => setStatus('couldNotDetermine')),
  );

  if (status !== null && status !== 'available') {
    return (
      <Screen
        barLeft={null}
        footer={<Button label="Try again" isBusy={isChecking} onPress={signIn} />}
      >
        <Announcement message={BLOCKING_MESSAGES[status].title} />
        <EmptyState icon={CloudOff} tone="blue" {...BLOCKING_MESSAGES[status]} />
      </Screen>
    );
  }

  return (
    <Screen
      barLeft={null}
      footer={<Button label="Continue with iCloud" isBusy={isChecking} onPress={signIn} />}
    >
      <VerticalStack
        gap="xl"
        style={{ flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.lg }}
      >
        <Illustration size={isLargeText ? 120 : 184} />
        <Text variant="title" isCentered style={!isLargeText && { paddingHorizontal: SPACING.xxl }}>
          One binder for the whole family
        </Text>
        <BenefitList benefits={BENEFITS} />
      </VerticalStack>
      <Text variant="secondary" color="textSecondary" isCentered>
        This app is an organizer. It is not medical advice. In an emergency, call emergency
        services.
      </Text>
    </Screen>
  );
}
