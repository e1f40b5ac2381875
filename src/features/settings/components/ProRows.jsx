export default function ProRows() {
  return null;
}
