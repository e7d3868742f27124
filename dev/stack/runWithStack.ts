import { z } from 'zod';
import { EMULATOR_ENVIRONMENT } from '../emulatorEnvironment';
import { runProcess } from './runProcess';
import { runUntilShutdown } from './shutdown';
import { startTestStack } from './startTestStack';

const argumentsSchema = z.tuple([z.enum(['database', 'full']), z.string()], z.string());

runUntilShutdown(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new Error('Usage: runWithStack.ts database|full COMMAND [ARGUMENT...]');
  const [stackKind, command, ...args] = parsedArguments.data;

  await startTestStack(stackKind);
  return runProcess(command, args, { env: { ...EMULATOR_ENVIRONMENT, PETIK_REUSE_STACK: '1' } });
});
