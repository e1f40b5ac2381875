export default function ContactActions() {
  return null;
}
