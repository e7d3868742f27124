import { screen } from '@testing-library/react-native';

import { selectLocale } from '../../store';
import { createFakeServices, renderScreen } from '../../testing';
import { LanguagePickerScreen } from './LanguagePickerScreen';

it("preselects the device's language", async () => {
  const services = createFakeServices();
  jest.mocked(services.getDeviceLanguageCodes).mockReturnValue(['ta', 'ms']);

  await renderScreen(LanguagePickerScreen, { services, isSignedOut: true });

  expect(screen.getByRole('radio', { name: 'Bahasa Melayu' })).toBeChecked();
});

it('previews a language at once and saves it on Continue', async () => {
  const { user, store } = await renderScreen(LanguagePickerScreen, { isSignedOut: true });

  await user.press(screen.getByRole('radio', { name: '中文' }));
  expect(selectLocale(store.getState())).toBe('en');
  await user.press(screen.getByRole('button', { name: '继续' }));

  expect(selectLocale(store.getState())).toBe('zh');
});
