const KEY = 'dev.answerService';

export const ANSWER_SERVICES = {
  backend: 'The real backend',
  answers: 'Fake: answers',
  hangs: 'Fake: hangs',
  refuses: 'Fake: refuses',
};
export type AnswerServiceChoice = keyof typeof ANSWER_SERVICES;

export function chosenAnswerService(): AnswerServiceChoice {
  return (localStorage.getItem(KEY) ?? 'backend') as AnswerServiceChoice;
}

export function chooseAnswerService(choice: string): void {
  localStorage.setItem(KEY, choice);
}
