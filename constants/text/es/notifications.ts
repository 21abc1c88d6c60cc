import type { Catalogue } from '@/constants/text/en';

export const notifications: Catalogue['notifications'] = {};
