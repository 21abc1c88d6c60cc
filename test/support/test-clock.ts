/** Follows real time until a test sets it, and then stands still. */
export function createTestClock() {
  let fixed: number | undefined;
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set(moment: Date | string) {
      fixed = new Date(moment).getTime();
    },
    advance(ms: number) {
      fixed = now().getTime() + ms;
    },
  };
}
