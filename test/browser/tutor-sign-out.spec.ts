import { newEmail } from '../support/accounts';
import { button, expect, openTab, test } from './support/fixtures';
import { followShortcut, openPractice } from './support/practice';
import { createAccount, expectSynced, openSignIn } from './support/sign-in';

test('a message that fails after its sender has signed out is not left for the next user', async ({
  page,
  server,
}) => {
  const draft = page.getByRole('textbox', { name: 'Message' });
  const held = [];
  await page.route('**/tutor/messages', (route) => held.push(route));
  await openPractice(page, server, 'Tutor');
  await button(page, /^Café Order/).click();
  await draft.fill('Tengo un secreto');
  await button(page, 'Send').click();
  await expect.poll(() => held.length).toBe(1);

  await button(page, 'Back').click();
  await expect(draft).toBeHidden();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign out')).toBeHidden();
  await held[0].abort();

  await openSignIn(page);
  await createAccount(page, newEmail());
  await expectSynced(page);
  await followShortcut(page, 'Tutor');
  await button(page, /^Café Order/).click();
  await expect(draft).toHaveValue('');
});
