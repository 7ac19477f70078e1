import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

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
      <HorizontalStack gap="lg" overflow="stack">
        <BinderPhotoField />
        <View style={[{ alignItems: 'flex-start' }, !isLargeText && { flex: 1 }]}>
          <Text variant="heading">{fullName || binder.name}</Text>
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
