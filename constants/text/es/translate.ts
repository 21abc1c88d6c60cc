import type { Catalogue } from '@/constants/text/en';

export const translate: Catalogue['translate'] = {};
