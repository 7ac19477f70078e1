export interface Option<Value> {
  value: Value;
  label: string;
}

/** Converts a record of labels, in declaration order, to options. */
export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
