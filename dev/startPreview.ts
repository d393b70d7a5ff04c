import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { startRelay } from './remote/relay';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });

function startExpo(relayPort: number): void {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--host', 'localhost', '--port', values.port],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: {
        ...process.env,
        // The preview needs all of the app at once, so lazy bundles would only add requests.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_PUBLIC_RELAY_PORT: String(relayPort),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  console.log(`Preview with simulated sensors: http://localhost:${values.port}`);
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

void startRelay(Number(values.port)).then(startExpo);
