import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import type { ToastRequest, Toasts } from '../../src/platform/feedback';
import type { ToastHostProps } from '../../src/platform/views';

/** Keeps a toast visible until it is replaced or hidden. */
export class FakeToasts implements Toasts {
  readonly visibleToast = observable.box<ToastRequest | null>(null, { deep: false });

  readonly Host = observer(({ renderToast }: ToastHostProps) => {
    const request = this.visibleToast.get();
    return (
      request && (
        <View style={{ position: 'absolute', left: 0, right: 0, bottom: 100 }}>
          {renderToast(request)}
        </View>
      )
    );
  });

  show(request: ToastRequest): void {
    runInAction(() => this.visibleToast.set(request));
  }

  hide(): void {
    runInAction(() => this.visibleToast.set(null));
  }
}
