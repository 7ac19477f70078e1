import { observer } from 'mobx-react-lite';

import { Avatar } from '../ui/Avatar';
import { useBinderStore } from './BinderContext';

export const BinderAvatar = observer(function BinderAvatar({ size }: { size?: number }) {
  const binderStore = useBinderStore();
  const { name, photoId } = binderStore.binder;
  return (
    <Avatar
      name={name}
      tone={binderStore.isOwner ? 'warning' : 'blue'}
      photoUri={binderStore.findAssetUri('photo', photoId)}
      size={size}
    />
  );
});
