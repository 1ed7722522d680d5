import { REGISTER_URL } from './addresses';

/** Runs a command of the fake register and returns its result. */
export async function sendRegisterCommand(command: string, parameters: object) {
  const response = await fetch(`${REGISTER_URL}/_control/${command}`, {
    method: 'POST',
    body: JSON.stringify(parameters),
  });
  if (!response.ok)
    throw new Error(`${command} answered ${response.status}: ${await response.text()}`);
  return response.json();
}
