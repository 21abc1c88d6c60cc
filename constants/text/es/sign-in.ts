import type { Catalogue } from '@/constants/text/en';

export const signIn: Catalogue['signIn'] = {};
