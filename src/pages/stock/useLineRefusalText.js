import { useRefusalText } from './useRefusalText.js';

/** A refusal for a form with `lines`, under the name of its line, whose product may not exist yet. */
export const useLineRefusalText = () => {
  const refusalText = useRefusalText();

  return ({ code, message, details }, { lines }) => {
    const { line, ...others } = details ?? {};
    const cause = refusalText({ code, message, details: others });
    return lines[line] ? `${lines[line].name}: ${cause}` : cause;
  };
};
