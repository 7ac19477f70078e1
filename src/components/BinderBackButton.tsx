import { observer } from 'mobx-react-lite';

import { BackButton } from '../ui/NavigationBar';
import { Text } from '../ui/Text';
import { BAR_MAX_SCALE, SPACING } from '../ui/tokens';
import { BinderAvatar } from './BinderAvatar';
import { useBinderStore } from './BinderContext';
import { useAppNavigation } from './routes';

export const BinderBackButton = observer(function BinderBackButton() {
  const navigation = useAppNavigation();
  const { name } = useBinderStore().binder;
  return (
    <BackButton
      accessibilityLabel={`${name}. Back to all binders`}
      onPress={() => navigation.popTo('Home')}
    >
      <BinderAvatar size={30} />
      <Text
        variant="bodyStrong"
        maxScale={BAR_MAX_SCALE}
        numberOfLines={1}
        style={{ marginLeft: SPACING.xs }}
      >
        {name}
      </Text>
    </BackButton>
  );
});
