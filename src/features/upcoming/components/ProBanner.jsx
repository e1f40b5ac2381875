export default function ProBanner() {
  return null;
}
