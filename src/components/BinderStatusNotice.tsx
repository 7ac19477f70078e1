export function BinderStatusNotice(): null {
  return null;
}
