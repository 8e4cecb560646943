import type { ReactNode } from 'react';
import { setSpokenPhrase, spokenPhrase } from './phrase';

export function VoiceControl(): ReactNode {
  return (
    <label>
      The microphone hears
      <input
        placeholder="Silence"
        defaultValue={spokenPhrase()}
        onChange={({ target }) => setSpokenPhrase(target.value)}
      />
    </label>
  );
}
