export type AnswerServices = object;
