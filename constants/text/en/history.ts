const days = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short' });

export const history = {
  title: 'History',
  search: 'Search history',
  details: (from: string, to: string, date: Date) => `${from} to ${to} · ${days.format(date)}`,
  remove: (text: string) => `Delete “${text}”`,
  clear: 'Delete all history',
  clearWarning: 'This deletes every past translation, and cannot be undone. Your cards stay.',
  confirmClear: 'Delete all',
  emptyTitle: 'No translations yet',
  emptyMessage: 'What you translate is kept here, to read or save even with no connection.',
  emptyAction: 'Translate something',
  noMatch: 'Nothing matches',
  noMatchAdvice: 'Try part of a word, in either language.',
};
