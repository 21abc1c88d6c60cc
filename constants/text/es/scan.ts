import type { Catalogue } from '@/constants/text/en';

export const scan: Catalogue['scan'] = {};
