export const PHONEME_REPAIRS: Record<string, [RegExp, string][]> = {};
