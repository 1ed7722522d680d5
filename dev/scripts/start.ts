import { getNetworkAddress, loadEnvironment } from './environment';
import { defineMetroProcess, definePreviewProcess, defineServerProcesses } from './processes';
import { runStack } from './stack';

const environment = loadEnvironment();
const { API_PORT, METRO_PORT, PREVIEW_PORT } = environment;
const networkAddress = getNetworkAddress();

void runStack({
  environment,
  processes: [
    ...defineServerProcesses(environment, '--host 0.0.0.0 --reload'),
    defineMetroProcess(environment),
    definePreviewProcess(environment),
  ],
  readyMessage: `
Duly is running. Ctrl-C stops it.

  Browser preview      http://localhost:${PREVIEW_PORT}
  Sign-in codes        http://localhost:${API_PORT}/dev/mail
  Register and pushes  http://localhost:${API_PORT}/dev/monitoring
  API, from a phone    http://${networkAddress}:${API_PORT}
  Metro, from a phone  http://${networkAddress}:${METRO_PORT}
`,
});
