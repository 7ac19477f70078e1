import type { ReactElement } from 'react';

import { useAppNavigation } from '../../components/routes';
import { useOpenLink } from '../../components/useOpenLink';
import { PRIVACY_POLICY_URL, TERMS_URL } from '../../domain/legalLinks';
import { Pressable } from '../../ui/Pressable';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

export function LegalLinks(): ReactElement {
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const links = [
    { label: 'Terms of use', onPress: () => openLink(TERMS_URL) },
    {
      label: 'Privacy',
      onPress: () =>
        PRIVACY_POLICY_URL ? openLink(PRIVACY_POLICY_URL) : navigation.navigate('Privacy'),
    },
  ];
  return (
    <HorizontalStack gap="lg" overflow="wrap" style={{ justifyContent: 'center' }}>
      {links.map(({ label, onPress }) => (
        <Pressable
          key={label}
          label={label}
          role="link"
          onPress={onPress}
          style={{ paddingVertical: SPACING.sm }}
        >
          <Text variant="caption" color="textSecondary" style={{ textDecorationLine: 'underline' }}>
            {label}
          </Text>
        </Pressable>
      ))}
    </HorizontalStack>
  );
}
