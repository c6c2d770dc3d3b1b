import { expect } from '@playwright/test';

import { db } from '@tests/support/backend';
import { getButton, getRow, getVisibleText, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/galleryTest';
import { unavailableFunctions } from '@tests/support/functionsServer';

test.beforeEach(async ({ page, texts, signInAs }) => {
  await signInAs('admin');
  await openTab(page, texts.common.tabs.Services);
  await getRow(page, texts.admin.title).click();
});

test('administration', async ({ page, texts: { admin, common }, captureScreen }) => {
  await captureScreen('admin');

  for (const section of ['registrations', 'company', 'audit', 'programs'] as const) {
    await getRow(page, admin[section].title).click();
    await captureScreen(`admin-${section}`);
    await getButton(page, common.back).click();
  }

  await getRow(page, admin.programs.title).click();
  await getButton(page, /^(Family|Семья)/).click();
  await captureScreen('admin-program-form');
  await getButton(page, common.back).click();
  await getButton(page, common.back).click();

  await getRow(page, admin.employees.title).click();
  await page.getByRole('tab', { name: admin.employees.tabs.withRoles }).click();
  await captureScreen('admin-employees');

  await getRow(page, 'Maria Petrova').click();
  await captureScreen('admin-employee');

  await getButton(page, admin.employee.edit).click();
  await captureScreen('admin-employee-form');
});

test('administration @state', async ({
  page,
  context,
  texts: { admin, common },
  captureScreen,
}) => {
  await context.setOffline(true);
  await getRow(page, admin.audit.title).click();
  await captureScreen('admin-audit-offline');

  await db.recursiveDelete(db.collection('auditEvents'));
  await context.setOffline(false);
  await expect(getVisibleText(page, admin.audit.empty.title)).toBeVisible();
  await captureScreen('admin-audit-empty');
  await getButton(page, common.back).click();

  await db.doc('config/company').update({ insurancePrograms: [] });
  await getRow(page, admin.programs.title).click();
  await captureScreen('admin-programs-empty');
  await getButton(page, common.back).click();

  await getRow(page, admin.registrations.title).click();
  await getButton(page, admin.registrations.selectAll).click();
  await captureScreen('admin-registrations-selected');

  await getButton(page, 'Approve (3)').click();
  await expect(getVisibleText(page, '3 accounts approved')).toBeVisible();
  await captureScreen('admin-registrations-empty');
  await getButton(page, common.back).click();

  await getRow(page, admin.employees.title).click();
  await page.getByRole('tab', { name: admin.employees.tabs.deactivated }).click();
  await getRow(page, 'Кирилл Денисов').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen('admin-employee-deactivated');

  unavailableFunctions.add('getEmployeeDetails');
  await getButton(page, admin.employee.edit).click();
  await captureScreen('admin-employee-form-error');
});
