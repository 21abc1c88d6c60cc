import type { Catalogue } from '@/constants/text/en';

export const history: Catalogue['history'] = {};
