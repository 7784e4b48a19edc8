export function useSyncSchedule(): void {}
