export interface DialogAction<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string> {
  title: string;
  message?: string;
  actions: DialogAction<Value>[];
  cancelLabel: string;
}

/** Each method resolves with the chosen action's `value`, or null on cancel. */
export interface Dialogs {
  showAlert<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
  showActionSheet<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
}

export interface ToastRequest {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface Toasts {
  /** Replaces the visible toast and announces `message` to VoiceOver. */
  show(request: ToastRequest): void;
  hide(): void;
}

export interface Haptics {
  play(kind: 'success' | 'warning' | 'selection'): void;
}
