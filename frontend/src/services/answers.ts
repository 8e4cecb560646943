import type { AnswerService } from '@chalkpack/core/generate/client';
import type { LocalModel } from '@chalkpack/core/generate/model';

export interface AnswerServices {
  answerService: AnswerService;
  localModel: LocalModel;
}
