import { noticeSubjectSchema, type NoticeSubject } from '@wordwren/core';
import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation, useOpenTab } from '@/hooks/routes';
import { useHasAccount } from '@/hooks/use-has-account';
import { useServices } from '@/hooks/use-services';

/** Opens the screen that a tapped notification is about. */
export function useNoticeTaps(): void {
  const { notifications, sync } = useServices();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const hasAccount = useHasAccount();

  function open(subject: NoticeSubject): void {
    switch (subject.kind) {
      case 'streak':
      case 'wordOfDay':
        return openTab({ screen: 'Home' });
      case 'league':
        return openTab({ screen: 'Leagues' });
      case 'achievement':
        return navigation.navigate('Achievements');
      case 'favoriteDeck':
        // The new cards may not have reached this device yet.
        sync.now();
        return navigation.navigate('Deck', { deckId: subject.deckId });
    }
  }

  const onTap = useEffectEvent((given: unknown) => {
    const { data: subject } = noticeSubjectSchema.safeParse(given);
    if (subject && hasAccount) open(subject);
  });

  useEffect(() => notifications.onTap((subject) => onTap(subject)), [notifications]);
}
