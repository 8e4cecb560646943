import type { ReactNode } from 'react';
import { isAirplaneMode, setAirplaneMode } from './airplane';
import { AnswerServiceControl } from './AnswerServiceControl';
import { DemoDataControl } from './DemoDataControl';
import { VoiceControl } from './VoiceControl';

export function Controls(): ReactNode {
  return (
    <>
      <strong>Developer controls</strong>
      <label>
        Airplane mode
        <input
          type="checkbox"
          role="switch"
          defaultChecked={isAirplaneMode()}
          onChange={({ target }) => setAirplaneMode(target.checked)}
        />
      </label>
      <AnswerServiceControl />
      <VoiceControl />
      <DemoDataControl />
    </>
  );
}
