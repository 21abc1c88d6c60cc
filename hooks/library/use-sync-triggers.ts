export function useSyncTriggers(): void {}
