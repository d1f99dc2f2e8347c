import { hidePassword } from '../../domain/protocol.js';

// A write stands even if it cannot be stored here, and the next pull tries again.
const doWithout = () => {};

/**
 * Sends the writes that need the server, and keeps each in the outbox in case of a restore. One is
 * stored before it goes, as its answer may be lost. Until its proof is known, it has all the `bodies`
 * that went under its clientId.
 */
export const createKeptWrites = ({ outbox }) => {
  const asked = new Set();

  const send = async ({ employee, request }, method, path, content) => {
    const body = hidePassword(content.body ?? content.query);
    const { clientId } = body;
    const before = await outbox.find(clientId).catch(doWithout);
    const write = { clientId, companyId: employee.companyId, makerId: employee.id };
    if (!before?.proof) {
      await outbox.keep({ ...write, bodies: [...(before?.bodies ?? []), body] }).catch(doWithout);
    }
    asked.add(clientId);
    let proof;
    try {
      const onProof = given => (proof = given);
      const answer = await request(method, path, { ...content, onProof });
      const kept = proof
        ? outbox.keep({ ...write, bodies: [body], answer, proof })
        : outbox.drop(clientId);
      await kept.catch(doWithout);
      return answer;
    } catch (error) {
      if (!before && error.code !== 'offline') await outbox.drop(clientId).catch(doWithout);
      throw error;
    }
  };

  const fetchProofs = async ({ employee, request }, isOnServer) => {
    for (const clientId of outbox.unproven()) {
      const write = await outbox.find(clientId);
      const isWorthAsking =
        write?.makerId === employee.id && (isOnServer(clientId) || !asked.has(clientId));
      if (!write?.proof && !isWorthAsking) continue;
      const { answer, proof } = write.proof
        ? write
        : await request('GET', '/writes', { query: { clientId } });
      if (proof) await outbox.keep({ ...write, answer, proof }).catch(doWithout);
      asked.add(clientId);
    }
  };

  return {
    send,
    /** Gets the proofs whose answers were lost: once after each start, and when the feed names one. */
    fetchProofs,
  };
};
