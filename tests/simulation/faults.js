const HIGHEST_CHANCES = {
  lostRequest: 0.1,
  lostAnswer: 0.15,
  duplicate: 0.1,
  delay: 0.08,
  serverError: 0.08,
  unauthorized: 0.01,
  loginPage: 0.05,
  kill: 0.01,
  failedWrite: 0.06,
  failedRead: 0.03,
  outage: 0.2,
  serverRestart: 0.03,
  restore: 0.08,
  wrongClock: 0.04,
};

/** Every kind of fault that the simulation injects. */
export const FAULT_NAMES = Object.keys(HIGHEST_CHANCES);

/**
 * One seed's faults. Each seed leaves some kinds out and strengthens others, which reaches states
 * that an even mix would not. `strikes(name)` rolls for one, and `counts` tells how often each did.
 */
export const createFaults = ({ random, note }, leftOut) => {
  const chances = Object.fromEntries(
    Object.entries(HIGHEST_CHANCES).map(([name, highest]) => [
      name,
      random.chance(0.3) ? 0 : (highest * random.between(1, 10)) / 10,
    ])
  );
  const counts = Object.fromEntries(FAULT_NAMES.map(name => [name, 0]));
  let isStorm = false;

  return {
    counts,
    strikes: (name, where) => {
      if (!isStorm || !random.chance(chances[name]) || leftOut.includes(name)) return false;
      counts[name] += 1;
      note(`fault ${name}: ${where}`);
      return true;
    },
    setStorm: isOn => {
      isStorm = isOn;
    },
  };
};
