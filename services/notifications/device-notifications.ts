export type DeviceNotifications = {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  clearReminders(): Promise<void>;
};

export const deviceNotifications: DeviceNotifications = {
  requestPermission: async () => false,
  clearReminders: async () => {},
};
