import type { Catalogue } from '@/constants/text/en';

export const achievements: Catalogue['achievements'] = {};
