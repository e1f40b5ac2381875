export default function ReminderNotice() {
  return null;
}
