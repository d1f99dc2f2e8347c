import { hideSecrets } from '../../domain/protocol.js';

// A write stands even if it cannot be stored here, and the next pull tries again.
const doWithout = () => {};

const isSameAsAll = (body, bodies) =>
  bodies?.every(each => JSON.stringify(each) === JSON.stringify(body));

/**
 * Sends the writes that need the server, and keeps each in the outbox in case of a restore. One is
 * stored before it goes, as its answer may be lost. Until its proof is known, it has all the `bodies`
 * that went under its clientId.
 */
export const createKeptWrites = ({ outbox }) => {
  const asked = new Set();
  const unstored = new Set();

  const storeProofs = async () => {
    for (const write of unstored)
      await outbox.keep(write).then(() => unstored.delete(write), doWithout);
  };

  const keepProven = write => {
    unstored.add(write);
    return storeProofs();
  };

  const send = async ({ employee, request }, method, path, content) => {
    const body = hideSecrets(content.body ?? content.query);
    const { clientId } = body;
    const before = await outbox.find(clientId).catch(doWithout);
    // Its proof came after its answer was lost. A restored server might now refuse it, or do it anew.
    if (before?.proof && isSameAsAll(body, before.bodies)) return before.answer;
    const write = { clientId, companyId: employee.companyId, makerId: employee.id };
    if (!before?.proof) {
      await outbox.keep({ ...write, bodies: [...(before?.bodies ?? []), body] }).catch(doWithout);
    }
    asked.add(clientId);
    let proof;
    try {
      const onProof = given => (proof = given);
      const answer = await request(method, path, { ...content, onProof });
      if (proof) await keepProven({ ...write, bodies: [body], answer, proof });
      else await outbox.drop(clientId).catch(doWithout);
      return answer;
    } catch (error) {
      if (!before && error.code !== 'offline') await outbox.drop(clientId).catch(doWithout);
      throw error;
    }
  };

  const find = async ({ request }, clientId) => {
    const { answer, proof } = await request('GET', '/writes', { query: { clientId } });
    const write = proof && (await outbox.find(clientId).catch(doWithout));
    if (write?.bodies) await keepProven({ ...write, answer, proof });
    return answer;
  };

  const unseenOf = async ({ companyId }) => {
    const writes = await Promise.all(outbox.unseen().map(outbox.find));
    return writes.filter(write => write?.companyId === companyId);
  };

  const fetchProofs = async actor => {
    for (const { clientId, makerId, proof } of await unseenOf(actor.employee)) {
      if (proof || makerId !== actor.employee.id || asked.has(clientId)) continue;
      await find(actor, clientId);
      asked.add(clientId);
    }
  };

  return {
    send,
    /** Asks the server for the answer to an own write, or null if it saved none. */
    find,
    /** Gets the proofs whose answers were lost. It asks for each once a start, and after `askAgain`. */
    fetchProofs,
    /** The writes that have their proof, and that the copy does not show yet. */
    provenOf: async employee => (await unseenOf(employee)).filter(({ proof }) => proof),
    /** Stores the proofs that could not be stored when they came. It needs no network. */
    storeProofs,
    askAgain: clientId => asked.delete(clientId),
  };
};
