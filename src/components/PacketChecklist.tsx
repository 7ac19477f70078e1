export function PacketChecklist(): null {
  return null;
}
