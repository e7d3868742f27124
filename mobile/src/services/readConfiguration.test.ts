import { readConfiguration } from './readConfiguration';

it('names every missing or empty variable', () => {
  expect(() => readConfiguration({ API_KEY: undefined, PROJECT_ID: 'petik', APP_ID: '' })).toThrow(
    'Missing environment variables: API_KEY, APP_ID.',
  );
});
