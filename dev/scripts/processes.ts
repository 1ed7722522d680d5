import {
  getNetworkAddress,
  REPOSITORY_DIRECTORY,
  SERVER_DIRECTORY,
  type Environment,
} from './environment';

export interface ProcessDefinition {
  name: string;
  command: string;
  cwd: string;
  env?: Environment;
  /** The port that the process listens on, and the variable that sets it. */
  listener?: { port: number; variable: string };
}

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

/** Defines a stand-in, unless `variable` points at a real service on another host. */
function defineStandIn(
  environment: Environment,
  variable: string,
  name: string,
  buildCommand: (port: number) => string,
): ProcessDefinition[] {
  const url = new URL(environment[variable] ?? '');
  if (!LOOPBACK_HOSTS.includes(url.hostname)) return [];
  const port = Number(url.port);
  return [
    { name, command: buildCommand(port), cwd: SERVER_DIRECTORY, listener: { port, variable } },
  ];
}

export function defineServerProcesses(
  environment: Environment,
  uvicornOptions: string,
): ProcessDefinition[] {
  const cwd = SERVER_DIRECTORY;
  const port = Number(environment.API_PORT);
  const streamReader = { name: 'stream', command: 'python manage.py read_register_streams', cwd };
  return [
    ...defineStandIn(
      environment,
      'REGISTER_API_URL',
      'register',
      (registerPort) => `python -m tests.fakes.register --port ${registerPort}`,
    ),
    ...defineStandIn(environment, 'EMAIL_URL', 'mail', () => 'python -m dev.mail_sink'),
    {
      name: 'api',
      command: `uvicorn dev.asgi:application --port ${port} --lifespan off --ws-max-size 65536 --log-level warning --timeout-graceful-shutdown 2 ${uvicornOptions}`,
      cwd,
      listener: { port, variable: 'API_PORT' },
    },
    {
      name: 'worker',
      command:
        'celery --quiet --app config worker --pool threads --concurrency 8 --without-mingle --without-gossip',
      cwd,
    },
    {
      name: 'beat',
      command: 'celery --quiet --app config beat --scheduler celery.beat:Scheduler',
      cwd,
    },
    ...(environment.REGISTER_STREAM_KEY ? [streamReader] : []),
  ];
}

export function defineMetroProcess(environment: Environment): ProcessDefinition {
  const port = Number(environment.METRO_PORT);
  return {
    name: 'metro',
    command: `expo start --port ${port}`,
    cwd: REPOSITORY_DIRECTORY,
    env: {
      EXPO_PUBLIC_API_URL:
        environment.EXPO_PUBLIC_API_URL ?? `http://${getNetworkAddress()}:${environment.API_PORT}`,
    },
    listener: { port, variable: 'METRO_PORT' },
  };
}

export function definePreviewProcess(
  environment: Environment,
  expoOptions = '',
): ProcessDefinition {
  const port = Number(environment.PREVIEW_PORT);
  return {
    name: 'preview',
    command: `expo start dev --web --port ${port} ${expoOptions}`,
    cwd: REPOSITORY_DIRECTORY,
    env: {
      BROWSER: 'none',
      EXPO_PUBLIC_PREVIEW_API_URL: `http://localhost:${environment.API_PORT}`,
    },
    listener: { port, variable: 'PREVIEW_PORT' },
  };
}
