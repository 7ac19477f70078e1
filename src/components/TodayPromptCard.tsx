export function TodayPromptCard(): null {
  return null;
}
