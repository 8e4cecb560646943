import type {
  ChatMessage,
  Complete,
  LoadedModel,
  LocalModel,
} from '@chalkpack/core/generate/model';
import type { AnswerServices } from '@chalkpack/frontend/src/services/answers';
import type { AnswerRequest } from '@chalkpack/schemas/answer';
import type { PackFile } from '@chalkpack/schemas/records/pack';

/** Put this in `packFiles` to have a model installed. */
export const MODEL_FILE: PackFile = {
  id: 'model.gguf',
  sha256: 'a'.repeat(64),
  path: 'pack/model.gguf',
  size: 400e6,
};

class FakeModel implements LocalModel {
  /** Assign to change what the model says. */
  reply: Complete = async () => null;
  /** Assign to make loading slow or fail. */
  loading: () => Promise<void> = async () => {};
  readonly prompts: ChatMessage[][] = [];
  loads = 0;
  isLoaded = false;

  async load(): Promise<LoadedModel> {
    this.loads++;
    await this.loading();
    this.isLoaded = true;
    let isBusy = false;
    return {
      complete: async (messages, signal) => {
        if (isBusy) throw new Error('Context is busy');
        isBusy = true;
        this.prompts.push(messages);
        return this.reply(messages, signal).finally(() => (isBusy = false));
      },
      release: async () => void (this.isLoaded = false),
    };
  }
}

/** The service repeats the first passage. Assign to `answerService` to change that. */
export function fakeAnswerServices(): AnswerServices & {
  localModel: FakeModel;
  answerRequests: AnswerRequest[];
} {
  const answerRequests: AnswerRequest[] = [];
  return {
    answerRequests,
    localModel: new FakeModel(),
    async answerService(request) {
      answerRequests.push(request);
      const [first] = request.passages;
      return first
        ? { answer: first.body, citations: [first.id] }
        : { answer: 'This answer came from the service.', citations: [] };
    },
  };
}
