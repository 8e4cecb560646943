/** `work`, done only once for each word. */
export function remembering<Result>(work: (word: string) => Result): (word: string) => Result {
  const results = new Map<string, Result>();
  return (word) => {
    let result = results.get(word);
    if (result === undefined) results.set(word, (result = work(word)));
    return result;
  };
}
