import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { BinderPhotoField } from '../../components/BinderPhotoField';
import { useAppNavigation } from '../../components/routes';
import { calculateAge } from '../../domain/time';
import { formatDatePattern } from '../../domain/timeFormat';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

export const ProfileHeader = observer(function ProfileHeader() {
  const { binder, binderId, canEdit, profile } = useBinderStore();
  const navigation = useAppNavigation();
  const { today } = useTimeDisplay();
  const { isLargeText } = useTheme();
  const { fullName, birthDate } = profile;
  return (
    <Card>
      <HorizontalStack
        gap="lg"
        overflow="stack"
        style={!isLargeText && canEdit && styles.editableRow}
      >
        <BinderPhotoField />
        <View
          style={[
            styles.details,
            !isLargeText && styles.inlineDetails,
            canEdit && styles.editableDetails,
          ]}
        >
          <Text variant="heading" role="heading">
            {fullName || binder.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {birthDate === null
              ? 'Date of birth not recorded'
              : `Born ${formatDatePattern(birthDate, 'MMMM d, yyyy')}\nAge ${calculateAge(birthDate, today)}`}
          </Text>
          {canEdit && (
            <TextButton
              label="Edit details"
              accessibilityLabel="Edit name and date of birth"
              onPress={() => navigation.navigate('ProfileIdentity', { binderId })}
            />
          )}
        </View>
      </HorizontalStack>
    </Card>
  );
});

const styles = StyleSheet.create({
  editableRow: { alignItems: 'flex-end' },
  details: { alignItems: 'flex-start' },
  inlineDetails: { flex: 1 },
  // Puts the text of the 44 pt button on the line of the photo's caption.
  editableDetails: { marginBottom: -11 },
});
