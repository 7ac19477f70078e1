export function MyTasksSection(): null {
  return null;
}
