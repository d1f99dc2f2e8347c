const HIGHEST_CHANCES = {
  lostRequest: 0.1,
  lostAnswer: 0.15,
  duplicate: 0.1,
  delay: 0.1,
  serverError: 0.08,
  unauthorized: 0.02,
  loginPage: 0.05,
  kill: 0.02,
  failedWrite: 0.06,
  failedRead: 0.03,
  outage: 0.08,
  serverRestart: 0.05,
  restore: 0.12,
  wrongClock: 0.05,
};

/** Every kind of fault that the simulation injects. */
export const FAULT_NAMES = Object.keys(HIGHEST_CHANCES);

/**
 * One seed's faults. Each seed leaves some kinds out and strengthens others, which reaches states
 * that an even mix would not. `strikes(name)` rolls for one, and `counts` tells how often each did.
 */
export const createFaults = (random, note) => {
  const chances = Object.fromEntries(
    Object.entries(HIGHEST_CHANCES).map(([name, highest]) => [
      name,
      random.chance(0.3) ? 0 : (highest * random.between(1, 10)) / 10,
    ])
  );
  const counts = Object.fromEntries(FAULT_NAMES.map(name => [name, 0]));
  let isCalm = false;

  return {
    counts,
    strikes: (name, where) => {
      if (isCalm || !random.chance(chances[name])) return false;
      counts[name] += 1;
      note(`fault ${name}: ${where}`);
      return true;
    },
    calm: () => {
      isCalm = true;
    },
  };
};
