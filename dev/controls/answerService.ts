const KEY = 'dev.answerService';

export const ANSWER_SERVICES = {
  answers: 'Fake: answers',
  hangs: 'Fake: hangs',
  refuses: 'Fake: refuses',
  backend: 'The real backend',
};
export type AnswerServiceChoice = keyof typeof ANSWER_SERVICES;

export function chosenAnswerService(): AnswerServiceChoice {
  return (localStorage.getItem(KEY) ?? 'answers') as AnswerServiceChoice;
}

export function chooseAnswerService(choice: string): void {
  localStorage.setItem(KEY, choice);
}
