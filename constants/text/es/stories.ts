import type { Catalogue } from '@/constants/text/en';

export const stories: Catalogue['stories'] = {};
