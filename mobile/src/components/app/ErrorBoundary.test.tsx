import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { Text } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';

it('reports a render error, and mounts the screens again on Retry', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('render failed');
  const crashReporter = { record: jest.fn() };
  const Content = jest.fn().mockImplementation(() => {
    throw error;
  });
  const { user } = await renderScreen(() => (
    <ErrorBoundary crashReporter={crashReporter}>
      <Content />
    </ErrorBoundary>
  ));
  expect(crashReporter.record).toHaveBeenCalledWith(error);

  Content.mockImplementation(() => <Text>Recovered</Text>);
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
