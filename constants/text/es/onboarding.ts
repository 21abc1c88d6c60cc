import type { Catalogue } from '@/constants/text/en';

export const onboarding: Catalogue['onboarding'] = {};
