export function WordSheet() {
  return null;
}
