import type { Catalogue } from '@/constants/text/en';

export const listening: Catalogue['listening'] = {};
