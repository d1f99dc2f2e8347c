/**
 * The level of what the app and its server say to each other. Raise it when either side comes to
 * need something new of the other. Release 0.2.0, which names no level, is 1.
 */
export const PROTOCOL = 2;

/** The lowest level of server that this app works with, and of app that this server works with. */
export const OLDEST_SERVER = 2;
export const OLDEST_APP = 1;

/** Each side's level goes in this header, on every request of the app and on every answer. */
export const PROTOCOL_HEADER = 'x-store-warehouse-protocol';

/** The level in such a header. */
export const protocolIn = header => Number(header ?? 1);

/** Carries the server's time on each answer, and on a request the time at which the app sent it. */
export const TIME_HEADER = 'x-store-warehouse-time';

/** The header of a write's answer that has its proof, with which it can be sent again after a restore. */
export const PROOF_HEADER = 'x-store-warehouse-proof';

export const MOST_RESENT_AT_ONCE = 200;

/** A write's body as a phone keeps it: of a password or a PIN, only that there was one. */
export const hideSecrets = body => ({
  ...body,
  ...(body.password && { password: true }),
  ...(body.pin && { pin: true }),
});
