import { expect } from '@playwright/test';
import axe from 'axe-core';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export const isDesktop = page => page.viewportSize().width >= 900;

/** Finds text on the screen in view; screens beneath it stay in the page, hidden. */
export const shown = (scope, text, options) =>
  scope.getByText(text, options).filter({ visible: true });

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

const openPicker = (page, label) =>
  page
    .getByRole('button', { name: new RegExp(`^${label}(:|$)`) })
    .last()
    .click();

export async function pickDate(page, label, date) {
  await openPicker(page, label);
  const box = page.getByLabel('Type a date');
  await box.fill(date);
  await box.press('Enter');
  await expect(box).toBeHidden();
}

export async function pickTime(page, label, time) {
  await field(page, label).fill(time);
  await field(page, label).blur();
}

export async function pickOption(page, label, option) {
  await openPicker(page, label);
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await sheet.getByRole('radio', { name: option }).click();
  await expect(sheet).toBeHidden();
}

/** Goes to a destination as a person would: by the side navigation, a tab, or More. */
export async function goTo(page, label) {
  const name = new RegExp(`^${label}`);
  if (isDesktop(page)) return page.getByRole('navigation').getByRole('link', { name }).click();

  const tabs = page.getByRole('tablist').last();
  await tabs.waitFor();
  if (await tabs.getByRole('tab', { name }).isVisible())
    return tabs.getByRole('tab', { name }).click();
  await tabs.getByRole('tab', { name: /^More/ }).click();
  await page.getByRole('button', { name }).click();
}

export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    { runOnly: WCAG_22_AA, resultTypes: ['violations'] },
  );
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(faults).toEqual([]);
}
