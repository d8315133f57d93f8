export function useOfflineBookings(): void {}
