import type { Catalogue } from '@/constants/text/en';

export const tutor: Catalogue['tutor'] = {};
