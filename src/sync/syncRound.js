const RETRY_SET_ASIDE_MS = 10 * 60 * 1000;

const failureOf = promise =>
  promise.then(
    () => null,
    error => error
  );

/**
 * One round of syncing: pull, send, and pull again if anything went. Pulling first finds a restored
 * server, so that what it lost goes ahead of newer commands, and tells whether the server is well.
 */
export const createSyncRound = ({ pull, sender, clock, current }) => {
  let retriedAt = null;

  // The cause may have been mended at the server since.
  const retrySetAside = async actor => {
    if (retriedAt !== null && Math.abs(clock.now() - retriedAt) < RETRY_SET_ASIDE_MS) return;
    retriedAt = clock.now();
    for (const { command, state } of sender.statesFor(actor.employee)) {
      if (state !== 'setAside') continue;
      const failure = await failureOf(sender.retry(actor, command.clientId));
      if (failure?.code === 'offline' && !failure.status) return;
    }
  };

  return {
    /** Resolves with whether more commands wait. */
    run: async () => {
      const actor = current();
      const pullFailure = await failureOf(pull());
      if (pullFailure?.code === 'signed_out') throw pullFailure;
      const isServerHealthy = pullFailure?.code !== 'offline';
      if (isServerHealthy) await retrySetAside(actor);
      const sentCount = await sender.replay(actor, { isServerHealthy });
      if (sender.hasBacklog(actor.employee)) return true;
      if (sentCount > 0) await pull();
      else if (pullFailure) throw pullFailure;
      return false;
    },
    retrySoon: () => {
      retriedAt = null;
    },
  };
};
