import { expect, test as base } from '@playwright/test';

/** Screens behind the current one stay in the page, so each step looks among visible controls. */
function createLandlord(page) {
  const find = (role, name) => page.getByRole(role, { name, exact: true });
  const tap = (name) => find('button', name).first().click();

  return {
    find,
    tap,
    openTab: (name) => find('tab', name).click(),
    choose: (name) => find('radio', name).click(),
    figure: (label) => page.getByLabel(label).filter({ visible: true }).last(),

    /** Opens the app on the given day. The clock then runs on. */
    async launch(today) {
      await page.clock.setSystemTime(`${today}T12:00:00-06:00`);
      await page.goto('/');
    },

    async fill(fields) {
      for (const [label, text] of Object.entries(fields)) {
        await page
          .locator('input, textarea')
          .and(page.getByLabel(label, { exact: true }))
          .last()
          .fill(text);
      }
    },

    async chooseInDevMenu(...labels) {
      for (const label of ['Dev menu', ...labels, 'Dev menu']) await tap(label);
    },
  };
}

/** Any error in the console fails the journey. */
export const test = base.extend({
  landlord: async ({ page }, provide) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(createLandlord(page));
    expect(errors).toEqual([]);
  },
});
