import { existsSync, readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

export type Environment = Record<string, string | undefined>;

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const VIRTUALENV_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');

export function readEnvironmentFile(name: string): Environment {
  const file = path.join(REPOSITORY_DIRECTORY, name);
  return existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
}

/** Returns the variables of development: the environment first, then .env, then .env.example. */
export function loadEnvironment(): Environment {
  return {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    PYTHONUNBUFFERED: '1',
    ...readEnvironmentFile('.env.example'),
    ...readEnvironmentFile('.env'),
    ...process.env,
    PATH: [VIRTUALENV_BIN_DIRECTORY, process.env.PATH].join(path.delimiter),
  };
}

/** Returns the address at which a phone on the same network reaches this machine. */
export function getNetworkAddress(): string {
  const external = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return external?.address ?? 'localhost';
}
