import type { Scenario } from '@wordwren/core';
import { create } from 'zustand';

import { resetWithAccount } from './session-store';

/** The unsent message in each scenario, which outlasts leaving the conversation. */
export const useTutorDraftStore = create<Partial<Record<Scenario, string>>>(() => ({}));
resetWithAccount(useTutorDraftStore);

export function editDraft(scenario: Scenario, edit: (draft: string) => string): void {
  useTutorDraftStore.setState((drafts) => ({ [scenario]: edit(drafts[scenario] ?? '') }));
}
