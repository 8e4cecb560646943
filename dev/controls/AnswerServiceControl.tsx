import type { ReactNode } from 'react';
import { ANSWER_SERVICES, chooseAnswerService, chosenAnswerService } from './answerService';

export function AnswerServiceControl(): ReactNode {
  return (
    <label>
      Answer service
      <select
        defaultValue={chosenAnswerService()}
        onChange={({ target }) => chooseAnswerService(target.value)}
      >
        {Object.entries(ANSWER_SERVICES).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}
