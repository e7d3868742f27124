import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { LOOPBACK_HOST } from '../settings';
import { checkPortsAreFree, checkPrograms } from './checkPrerequisites';

it('names a port that is in use', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(checkPortsAreFree([port])).rejects.toThrow(`Port ${port} is in use`);
});

it('names the Firebase CLI when it is not on PATH', () => {
  vi.stubEnv('PATH', __dirname);
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(checkPrograms).toThrow('The Firebase CLI is not on PATH');
});
