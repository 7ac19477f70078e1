import type { ReactElement } from 'react';

import { useOpenLink } from '../../components/useOpenLink';
import { PRIVACY_POLICY_URL, TERMS_URL } from '../../domain/legalLinks';
import { RowGroup } from '../../ui/Card';
import { Illustration } from '../../ui/Illustration';
import { Notice } from '../../ui/Notice';
import { usePlatform } from '../../ui/PlatformContext';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PrivacySummary } from './PrivacySummary';

const LEGAL_LINKS = [
  { title: 'Terms of use', url: TERMS_URL },
  { title: 'Privacy policy', url: PRIVACY_POLICY_URL },
];

export function AboutScreen(): ReactElement {
  const { appVersion } = usePlatform().device;
  const openLink = useOpenLink();
  return (
    <Screen>
      <VerticalStack gap="xs">
        <Illustration size={104} />
        <Text variant="heading" role="heading" isCentered>
          Caregiver Family Binder
        </Text>
        <Text variant="secondary" color="textSecondary" isCentered>
          Version {appVersion}
        </Text>
      </VerticalStack>
      <Notice
        tone="blue"
        title="An organizer, not medical advice"
        message="This app keeps what your family enters. It doesn’t interpret symptoms, check drug interactions or recommend treatment. In an emergency, call emergency services."
      />
      <Section title="Where your data lives">
        <PrivacySummary />
      </Section>
      <RowGroup>
        {LEGAL_LINKS.map(
          ({ title, url }) =>
            url && <Row key={title} title={title} onPress={() => openLink(url)} />,
        )}
      </RowGroup>
    </Screen>
  );
}
