export const notifications = {
  notAllowed: 'This device does not allow notifications from Wordwren.',
  allow: 'Allow notifications',
};
