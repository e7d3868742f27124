import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EMULATOR_ENVIRONMENT } from '../../dev/emulatorEnvironment';
import { PROJECT_ID } from '../../dev/settings';
import { expect, test } from '../support';

function runStaffRoleScript(action: 'grant' | 'revoke', email: string) {
  return promisify(execFile)('npm', ['run', 'staff-role', '--', action, email, '--project', PROJECT_ID], {
    env: { ...process.env, ...EMULATOR_ENVIRONMENT },
  });
}

test('the staff-role script moves an open app to the staff tabs and back', async ({ data, openApp }) => {
  const user = await data.createConsumer();
  const { page, t } = await openApp({ user });
  const cartTab = page.getByRole('tab', { name: t('common.tabs.cart') });
  await expect(cartTab).toBeVisible();

  await runStaffRoleScript('grant', user.email);
  await page.getByRole('tab', { name: t('common.tabs.staffBusinesses') }).click();
  await page.getByRole('tab', { name: t('staffBusinesses.status.approved') }).click();
  await expect(page.getByRole('button', { name: /Contoh/ }).first()).toBeVisible();

  await runStaffRoleScript('revoke', user.email);
  await expect(cartTab).toBeVisible();
});
