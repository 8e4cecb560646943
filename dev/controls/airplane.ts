const KEY = 'dev.airplane';

export function isAirplaneMode(): boolean {
  return localStorage.getItem(KEY) === 'true';
}

export function setAirplaneMode(on: boolean): void {
  localStorage.setItem(KEY, String(on));
}

/** Every stand-in that uses the network calls this first. */
export function needNetwork(): void {
  if (isAirplaneMode()) throw new TypeError('Airplane mode is on.');
}
