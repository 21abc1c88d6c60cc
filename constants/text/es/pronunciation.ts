import type { Catalogue } from '@/constants/text/en';

export const pronunciation: Catalogue['pronunciation'] = {};
