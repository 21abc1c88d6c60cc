import type { Catalogue } from '@/constants/text/en';

export const sync: Catalogue['sync'] = {};
