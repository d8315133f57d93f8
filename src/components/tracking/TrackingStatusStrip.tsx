export function TrackingStatusStrip() {
  return null;
}
