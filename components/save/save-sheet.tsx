export function SaveSheet() {
  return null;
}
