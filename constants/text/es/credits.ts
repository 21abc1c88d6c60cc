import type { Catalogue } from '@/constants/text/en';

export const credits: Catalogue['credits'] = {};
