export function ReminderPrompt(): null {
  return null;
}
