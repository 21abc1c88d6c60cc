import type { Catalogue } from '@/constants/text/en';

export const lookup: Catalogue['lookup'] = {};
