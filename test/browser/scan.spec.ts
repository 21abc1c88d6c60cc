import sharp from 'sharp';

import { photoOfSign, SIGN } from '../support/photos';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import { languageSelect, sourceField } from './support/translate';

async function tapCamera(page, server, account) {
  await openApp(page, server.url, await server.signUp(account));
  await openTab(page, 'Translate');
  await button(page, 'Scan text').click();
}

async function chooseFromGallery(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (await choosing).setFiles({ name: 'sign.jpg', mimeType: 'image/jpeg', buffer });
}

test('check 6: the camera opens the Paywall for a free user, and marks a sign’s text for Pro', async ({
  page,
  secondPage,
  server,
}) => {
  await tapCamera(secondPage, server, { isPro: false });
  await expect(
    secondPage.getByRole('heading', { name: 'Wordwren Pro', exact: true }),
  ).toBeVisible();

  await tapCamera(page, server, { isPro: true });
  await button(page, 'Swap languages').click();
  const upright = await photoOfSign(['Salida de', 'emergencia'], 2000);
  await chooseFromGallery(
    page,
    await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).toBuffer(),
  );
  const overlay = button(page, 'Salida de emergencia');
  await expect(overlay).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);

  const mark = await overlay.boundingBox();
  const frame = await page.getByRole('img', { name: 'Your photo' }).boundingBox();
  const photoHeight = frame.width * 0.75;
  const photoTop = frame.y + (frame.height - photoHeight) / 2;
  expect((mark.x + mark.width / 2 - frame.x) / frame.width).toBeCloseTo(
    (SIGN.left + SIGN.right) / 2,
    1,
  );
  expect((mark.y + mark.height / 2 - photoTop) / photoHeight).toBeCloseTo(
    (SIGN.top + SIGN.bottom) / 2,
    1,
  );

  await overlay.click();
  await expect(sourceField(page)).toHaveValue('Salida de emergencia');
  await expect(languageSelect(page, 'from')).toHaveValue('es');
});

test('a camera photo with no text says to try closer', async ({ page, context, server }) => {
  await context.grantPermissions(['camera']);
  await tapCamera(page, server, { isPro: true });
  await expect(button(page, 'Take photo')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Take photo').click();
  await expect(page.getByText('No text detected, try closer')).toBeVisible({ timeout: 60_000 });
});

test('a denied camera offers Settings, and a broken picture is named', async ({ page, server }) => {
  await tapCamera(page, server, { isPro: true });
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeHidden();
  await expectAccessible(page);
  await chooseFromGallery(page, Buffer.from('junk'));
  await expect(page.getByRole('alert')).toContainText('could not be read');
});
