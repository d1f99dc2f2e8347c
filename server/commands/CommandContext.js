import { businessDay } from '../../domain/businessDay.js';
import { touchKey } from './commandLog.js';

/** What a command's handler works with. */
export class CommandContext {
  /** The records that changed, for the feed. */
  touched = new Set();

  /** The refusals that a queued sale went past. */
  problems = [];

  #ledgerRows = 0;

  /**
   * `actor` made the command, `at` that time, and `sender` is signed in `now`. They differ only
   * for a queued one. `id` is from the route's path, and `seq` is this command's place in the log.
   * A `lenient` command goes past what it can; a `reviewed` one was held and is now confirmed.
   */
  constructor(facts) {
    this.facts = facts;
    this.store = facts.store;
    this.sender = facts.sender;
    this.actor = facts.actor;
    this.id = facts.id;
    this.clientId = facts.clientId;
    this.seq = facts.seq;
    this.now = facts.now;
    this.at = facts.at;
    this.queued = facts.queued;
    this.lenient = facts.lenient;
    this.reviewed = facts.reviewed;
  }

  get today() {
    return businessDay(this.now);
  }

  /** Tells the feed that a record changed. */
  touch(type, id) {
    this.touched.add(touchKey(type, id));
  }

  /** Throws a refusal, if there is one, unless this command is lenient and only notes it. */
  tolerate(problem) {
    if (!problem) return;
    if (!this.lenient) throw problem;
    this.problems.push(problem);
  }

  /** The key, time and maker of this command's next row in a ledger. */
  nextLedgerRow() {
    this.#ledgerRows += 1;
    return { seq: this.seq, n: this.#ledgerRows, at: this.at, by: this.actor.id };
  }

  /** The context for a held command that this one posts. It must write that command's only rows. */
  forHeldCommand(facts) {
    const context = new CommandContext({ ...this.facts, ...facts, queued: true, reviewed: true });
    context.touched = this.touched;
    return context;
  }
}
