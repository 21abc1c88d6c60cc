import type { Catalogue } from '@/constants/text/en';

export const pro: Catalogue['pro'] = {};
