import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

export function MissingPage({ message }: { message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Icon icon={CloudDownload} color="textSecondary" size={30} />
      <Text variant="secondaryStrong" isCentered>
        Not downloaded yet
      </Text>
      {Boolean(message) && (
        <Text variant="secondary" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
});
