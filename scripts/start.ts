/** Starts the API and Expo together. Usage: start.ts dev|production [options for `expo start`] */
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';
import which from 'which';

const ENTRIES = {
  dev: { serverModule: 'dev', expoProject: 'dev' },
  production: { serverModule: 'tooling.start', expoProject: '.' },
};

function findMissingPrerequisite(): string | null {
  if (!which.sync('poetry', { nothrow: true })) {
    return 'Poetry is not on PATH. Install it with `pipx install poetry`.';
  }
  if (!existsSync('server/.venv')) {
    return "The server's packages are not installed. Run `poetry -C server install`.";
  }
  return null;
}

function startProcesses([entryName, ...expoOptions]: string[]): void {
  const { serverModule, expoProject } = entryName === 'dev' ? ENTRIES.dev : ENTRIES.production;
  const { result } = concurrently(
    [
      `poetry -C server run python -m ${serverModule}`,
      {
        command: `expo start ${expoProject} ${expoOptions.length > 0 ? '{@}' : '--go'}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    ],
    // Expo prints its QR code and reads keys only when it has the terminal itself.
    { raw: true, killOthersOn: ['failure', 'success'], additionalArguments: expoOptions },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
}

const missingPrerequisite = findMissingPrerequisite();
if (missingPrerequisite) {
  console.error(missingPrerequisite);
  process.exitCode = 1;
} else {
  startProcesses(process.argv.slice(2));
}
