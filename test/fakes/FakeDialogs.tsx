import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DialogRequest, Dialogs } from '../../src/platform/feedback';

interface OpenDialog extends DialogRequest<string> {
  isActionSheet: boolean;
  resolve: (value: string | null) => void;
}

export class FakeDialogs implements Dialogs {
  readonly openDialogs = observable.array<OpenDialog>([], { deep: false });

  showAlert<Value extends string>(request: DialogRequest<Value>): Promise<Value | null> {
    return this.showDialog(request, false);
  }

  showActionSheet<Value extends string>(request: DialogRequest<Value>): Promise<Value | null> {
    return this.showDialog(request, true);
  }

  closeDialog(value: string | null): void {
    runInAction(() => this.openDialogs.shift())?.resolve(value);
  }

  private showDialog<Value extends string>(request: DialogRequest<Value>, isActionSheet: boolean) {
    return new Promise<Value | null>((resolve) => {
      const dialog = {
        ...request,
        isActionSheet,
        resolve: (value: string | null) => resolve(value as Value | null),
      };
      runInAction(() => this.openDialogs.push(dialog));
    });
  }
}

/** Draws the open dialog as real buttons. Render it as a sibling of `<App>`. */
export const FakeDialogHost = observer(function FakeDialogHost({
  dialogs,
}: {
  dialogs: FakeDialogs;
}) {
  const [dialog] = dialogs.openDialogs;
  if (!dialog) return null;
  const actions = [
    ...dialog.actions,
    { value: null, label: dialog.cancelLabel, isDestructive: false },
  ];
  return (
    <View
      role="dialog"
      aria-modal
      style={[styles.backdrop, dialog.isActionSheet && styles.bottomAligned]}
    >
      <ScrollView style={styles.dialog}>
        <View style={styles.header}>
          <Text style={styles.title}>{dialog.title}</Text>
          {Boolean(dialog.message) && <Text style={styles.message}>{dialog.message}</Text>}
        </View>
        {actions.map(({ value, label, isDestructive }) => (
          <Pressable
            key={String(value)}
            role="button"
            aria-label={label}
            onPress={() => dialogs.closeDialog(value)}
            style={styles.action}
          >
            <Text style={[styles.actionLabel, isDestructive && styles.destructive]}>{label}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 48,
    backgroundColor: '#0006',
  },
  bottomAligned: { justifyContent: 'flex-end', paddingHorizontal: 10, paddingBottom: 34 },
  dialog: { flexGrow: 0, borderRadius: 18, backgroundColor: '#F4F4F5' },
  header: { gap: 4, padding: 18 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
  message: { fontSize: 14, lineHeight: 19, textAlign: 'center' },
  action: { padding: 15, borderTopWidth: 1, borderColor: '#D8D8DC' },
  actionLabel: { fontSize: 17, textAlign: 'center', color: '#0A62D0' },
  destructive: { color: '#C9251C' },
});
