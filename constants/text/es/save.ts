import type { Catalogue } from '@/constants/text/en';

export const save: Catalogue['save'] = {};
