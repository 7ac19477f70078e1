export function ConflictNotice(_props: { targetId: string }): null {
  return null;
}
