import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';

type Microphone = { isDenied: boolean };

export const useMicrophoneStore = create<Microphone>()(
  persist((): Microphone => ({ isDenied: false }), {
    name: 'microphone',
    storage: deviceStorage(),
  }),
);
