const MOST_ANSWERS = 20_000;

// A level for each argument, because joining them into one key costs more than the look-up.
type Memory<Answer> = { answer?: Answer; byNextArgument?: Map<string, Memory<Answer>> };

/** For slow work, such as zone arithmetic on Hermes, that is asked the same few questions. */
export function remember<Args extends string[], Answer>(
  work: (...args: Args) => Answer,
): (...args: Args) => Answer {
  let everything: Memory<Answer> = {};
  let answers = 0;

  return (...args) => {
    let memory = everything;
    for (const argument of args) memory = narrow(memory, argument);
    if (memory.answer !== undefined) return memory.answer;

    answers += 1;
    if (answers % MOST_ANSWERS === 0) everything = {};
    memory.answer = work(...args);
    return memory.answer;
  };
}

function narrow<Answer>(memory: Memory<Answer>, argument: string): Memory<Answer> {
  memory.byNextArgument ??= new Map();
  const known = memory.byNextArgument.get(argument);
  if (known) return known;

  const added = {};
  memory.byNextArgument.set(argument, added);
  return added;
}
