import type { ComponentType } from 'react';

/** Draws one banner. Home mounts it only for free users, so Pro users load no ad at all. */
export type AdSlot = ComponentType;
