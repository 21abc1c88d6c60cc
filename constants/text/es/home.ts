import type { Catalogue } from '@/constants/text/en';

export const home: Catalogue['home'] = {};
