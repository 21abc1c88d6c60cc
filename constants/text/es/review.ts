import type { Catalogue } from '@/constants/text/en';

export const review: Catalogue['review'] = {};
