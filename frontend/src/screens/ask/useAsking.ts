import { answerFrom } from '@chalkpack/core/answer/ask';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAppDispatch, useSetting } from '../../hooks/store';
import { usePack } from '../../hooks/usePack';
import { askQuestion, type AskRequest, type Reply } from '../../state/ask/askQuestion';

/** A new question, or one from the history with the answer that it had. */
export type Turn = AskRequest & { kept?: AskEntry };

/** The reply to `turn`; null until there is one. `stop` ends the wait for generated wording. */
export function useAsking(turn: Turn | null): { reply: Reply | null; stop: () => void } {
  const dispatch = useAppDispatch();
  const { db, status } = usePack();
  const band = useSetting('gradeBand');
  const [shown, setShown] = useState<{ turn: Turn; reply: Reply }>();
  const working = useRef<AbortController>(null);

  const answer = useLatestCallback(
    async (asked: Turn, stop: AbortSignal, show: (reply: Reply) => void) => {
      // A pack that arrives or is updated must not send an answered question again.
      if (shown?.turn === asked && shown.reply.kind === 'answer' && !shown.reply.working) return;
      const { kept: entry, question } = asked;
      if (!entry) return dispatch(askQuestion(db, asked, stop, show));
      show({ kind: 'answer', entry });
      const [cited] = entry.citations;
      if (!db || !cited || entry.kind !== 'library') return;
      show({
        kind: 'answer',
        entry,
        onward: await answerFrom(db, cited, { question, band }).catch(() => undefined),
      });
    },
  );

  useEffect(() => {
    if (!turn || status === 'opening') return;
    let current = true;
    const controller = (working.current = new AbortController());
    void answer(turn, controller.signal, (reply) => current && setShown({ turn, reply }));
    return () => {
      current = false;
      controller.abort();
    };
  }, [turn, status, answer]);

  return { reply: shown?.turn === turn ? shown.reply : null, stop: () => working.current?.abort() };
}
