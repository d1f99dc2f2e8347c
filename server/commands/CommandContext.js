import { businessDay } from '../../domain/businessDay.js';
import { touchKey } from './commandLog.js';
import { createDerivedIds } from './derivedIds.js';

/** What a command's handler works with. */
export class CommandContext {
  /** The records that changed, for the feed. */
  touched = new Set();

  /** For its proof: the `money` moved by account, `numbers` taken, `reasons` for review and a void's `refund`. */
  effects = { money: new Map(), numbers: {}, reasons: [], refund: 0 };

  /** The moment of the wrong entry whose place this command takes, if it does. */
  replacedMoment = null;

  #ledgerRows = 0;

  /**
   * `actor` made the command, `at` that time, and `sender` is signed in `now`. A time ahead
   * becomes `now`, and stays in `statedAt`. `id` is from the route's path, and `seq` is this
   * command's place in the log.
   * `delivery` is `live`, `queued`, or `confirmed` for one that was held and that the owner posts.
   * A write that is sent again after a restore has its `firstRun`, and that run's times and role.
   */
  constructor(facts) {
    this.facts = facts;
    this.tables = facts.tables;
    this.sender = facts.sender;
    this.actor = facts.actor;
    this.id = facts.id;
    this.clientId = facts.clientId;
    this.seq = facts.seq;
    this.now = facts.now;
    this.statedAt = facts.at;
    this.at = Math.min(facts.at, facts.now);
    this.delivery = facts.delivery;
    this.company = facts.company;
    this.firstRun = facts.firstRun;
    this.wasHeld = facts.wasHeld;
    /** `newId(type)` makes the id of a record that other writes may name. */
    this.newId = createDerivedIds(facts.clientId);
  }

  /** Whether it was made earlier than it is posted. */
  get queued() {
    return this.delivery !== 'live';
  }

  get isResent() {
    return Boolean(this.firstRun);
  }

  /** When it happened, as far as counts go. Null if it was made as it arrived, after all of them. */
  get moment() {
    if (this.replacedMoment) return this.replacedMoment;
    return this.queued || this.at < this.now ? { at: this.at, seq: this.seq } : null;
  }

  get today() {
    return businessDay(this.now);
  }

  /** Tells the feed that a record changed. */
  touch(type, id) {
    this.touched.add(touchKey(type, id));
  }

  /** The key, time and maker of this command's next row in a ledger. */
  nextLedgerRow() {
    this.#ledgerRows += 1;
    return { seq: this.seq, n: this.#ledgerRows, at: this.at, by: this.actor.id };
  }

  /** The context for a held command that this one posts. It must write that command's only rows. */
  forHeldCommand(facts) {
    const context = new CommandContext({ ...this.facts, ...facts, delivery: 'confirmed' });
    context.touched = this.touched;
    context.effects = this.effects;
    return context;
  }
}
