import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';

type Reminders = {
  /** The times, in milliseconds, of the streak reminders that this device has scheduled. */
  scheduled: number[];
};

export const useReminderStore = create<Reminders>()(
  persist((): Reminders => ({ scheduled: [] }), { name: 'reminders', storage: deviceStorage() }),
);
