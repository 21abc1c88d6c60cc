import type { Catalogue } from '@/constants/text/en';

export const decks: Catalogue['decks'] = {};
