const KEY = 'time';

// Most answers teach nothing new, and are not worth a write.
const TOLERANCE_MS = 1000;
const SYNC_SAVED_EVERY_MS = 60_000;

/**
 * The phone's `clock`, telling the server's time: as it was last learned, plus what has passed. It
 * is never earlier than the last answer or command, whatever the phone's own time is set to.
 */
export const createServerClock = ({ clock, storage }) => {
  let known = { offset: 0, earliest: 0 };
  let saved = known;

  const save = () => {
    const saving = known;
    // One that fails is tried again at the next answer.
    storage.write({ [KEY]: JSON.stringify(saving) }).then(
      () => (saved = saving),
      () => {}
    );
  };

  const setTo = time => (known = { offset: time - clock.now(), earliest: time });

  const now = () => {
    const time = clock.now() + known.offset;
    if (time >= known.earliest) return time;
    known = { ...setTo(known.earliest), wasSetBack: true };
    save();
    return known.earliest;
  };

  return {
    ...clock,
    now,
    load: async () => {
      known = saved = (await storage.readJson(KEY)) ?? known;
    },
    /** False from when the phone's clock is found set back until the next answer: some time went uncounted. */
    isSure: () => !known.wasSetBack,
    /** The time of a new command. */
    stamp: () => {
      const earliest = now();
      known = { ...known, earliest };
      save();
      return earliest;
    },
    /** Takes the server's `time` from the answer to a request that was sent at `sentAt`. */
    learn: (time, sentAt) => {
      const own = now();
      // The answer was some while on its way, so a clock that is ahead by less may well be right.
      const isRight = !known.wasSetBack && own >= time && sentAt <= time + TOLERANCE_MS;
      if (isRight) known = { ...known, earliest: Math.max(known.earliest, time) };
      else setTo(time);
      const isNews =
        saved.wasSetBack ||
        Math.abs(known.offset - saved.offset) > TOLERANCE_MS ||
        Math.abs(known.earliest - saved.earliest) > SYNC_SAVED_EVERY_MS;
      if (isNews) save();
    },
  };
};
