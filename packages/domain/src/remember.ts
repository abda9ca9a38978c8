const MOST_ANSWERS = 20_000;

/** For slow work that is asked the same few questions, such as zones and locales on Hermes. */
export function remember<Args extends string[], Answer>(
  work: (...args: Args) => Answer,
): (...args: Args) => Answer {
  const answers = new Map<string, Answer>();
  return (...args) => {
    const question = args.join(' ');
    const known = answers.get(question);
    if (known !== undefined) return known;

    if (answers.size >= MOST_ANSWERS) answers.clear();
    const answer = work(...args);
    answers.set(question, answer);
    return answer;
  };
}
