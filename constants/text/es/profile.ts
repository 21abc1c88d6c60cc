import type { Catalogue } from '@/constants/text/en';

export const profile: Catalogue['profile'] = {};
