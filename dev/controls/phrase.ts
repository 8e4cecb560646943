const KEY = 'dev.phrase';

/** What the stand-in microphone hears. Empty is a silent room. */
export function spokenPhrase(): string {
  return localStorage.getItem(KEY) ?? 'What is photosynthesis?';
}

export function setSpokenPhrase(phrase: string): void {
  localStorage.setItem(KEY, phrase);
}
