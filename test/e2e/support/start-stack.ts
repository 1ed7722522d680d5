// Runs the development stack for journeys, with its own ports, database, Redis database and files.
import { loadEnvironment, readEnvironmentFile } from '../../../dev/scripts/environment';
import { definePreviewProcess, defineServerProcesses } from '../../../dev/scripts/processes';
import { runStack } from '../../../dev/scripts/stack';
import { PORTS, REGISTER_RATE_LIMIT, REGISTER_URL } from './addresses';

const development = loadEnvironment();
const databaseUrl = new URL(development.DATABASE_URL!);
databaseUrl.pathname += '_e2e';
const redisUrl = new URL(development.REDIS_URL!);
redisUrl.pathname = '/13';

const environment = {
  ...development,
  // Real keys and services named in .env are never used.
  ...readEnvironmentFile('.env.example'),
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: redisUrl.href,
  DEV_DATA_DIRECTORY: `${development.DEV_DATA_DIRECTORY}/e2e`,
  API_PORT: String(PORTS.api),
  PREVIEW_PORT: String(PORTS.preview),
  REGISTER_API_URL: REGISTER_URL,
  REGISTER_DOCUMENT_URL: REGISTER_URL,
  REGISTER_STREAM_URL: REGISTER_URL,
  EMAIL_URL: `smtp://127.0.0.1:${PORTS.mail}`,
  // Every journey comes from one address.
  SIGN_IN_CODES_PER_CLIENT_PER_HOUR: '10000',
  REGISTER_RATE_LIMIT: String(REGISTER_RATE_LIMIT),
};

void runStack({
  environment,
  processes: [
    ...defineServerProcesses(environment, '--host 127.0.0.1'),
    ...(process.env.E2E_PREVIEW_URL ? [] : [definePreviewProcess(environment, '--no-dev')]),
  ],
  isReset: true,
  readyMessage: 'Stack is ready',
});
