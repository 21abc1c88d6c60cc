import type { Catalogue } from '@/constants/text/en';

export const audio: Catalogue['audio'] = {};
