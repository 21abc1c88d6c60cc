import type { Catalogue } from '@/constants/text/en';

export const leagues: Catalogue['leagues'] = {};
