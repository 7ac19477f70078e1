export function NextAppointmentSection(): null {
  return null;
}
