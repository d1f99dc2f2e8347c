const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const PROOF = /"proof":"[^"]*",/g;

/**
 * A seed's story, line by line. The server's ids differ from run to run, so each id is written as
 * the name of what it stands for, or else as a number in order of appearance.
 */
export const createTrace = (timeline, nameOf, onLine) => {
  const numbers = new Map();
  const label = id =>
    nameOf(id) ?? numbers.get(id) ?? numbers.set(id, `#${numbers.size + 1}`).get(id);
  const plain = text => text.replace(UUID, label).replace(PROOF, '');
  const time = () => new Date(timeline.now()).toISOString().slice(5, 21).replace('T', ' ');

  return { plain, note: onLine ? text => onLine(`${time()} ${plain(text)}`) : () => {} };
};
