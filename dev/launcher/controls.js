import { getFunctionUrl } from '../emulatorConfig.js';

async function postToFunction(name, body) {
  const response = await fetch(getFunctionUrl(name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${name} responded with status ${response.status}`);
  return response.json();
}

export const runScheduledWork = () => postToFunction('devTick', {});

/** `now` is an ISO 8601 instant, or null for the system time. */
export const setServerClock = (now) => postToFunction('devClock', { now });
