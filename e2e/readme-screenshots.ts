import { test } from './landlord';

test.use({ deviceScaleFactor: 1.5, reducedMotion: 'reduce' });

async function openSample({ page, landlord }) {
  await landlord.launch('2027-03-10');
  await landlord.chooseInDevMenu('Load sample portfolio', 'Grant Pro');
  await page.addStyleTag({ content: '[data-testid="dev-menu"] { display: none }' });
  return (name) => page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test('phone', async ({ page, landlord }) => {
  const save = await openSample({ page, landlord });
  await landlord.find('img', /^Chart/).waitFor();
  await save('dashboard');

  await landlord.tap(/^Ben Sample/);
  await landlord.find('button', 'Send reminder').waitFor();
  await save('tenant');

  await page.emulateMedia({ colorScheme: 'dark' });
  await landlord.openTab('More');
  await landlord.tap(/^Cash flow/);
  await landlord.tap('Previous year');
  await save('cash-flow');
});

test('tablet', async ({ page, landlord }) => {
  await page.setViewportSize({ width: 1180, height: 760 });
  const save = await openSample({ page, landlord });
  await landlord.openTab('Properties');
  await landlord.find('button', /^Elm Studio/).waitFor({ state: 'attached' });
  await save('tablet');
});
