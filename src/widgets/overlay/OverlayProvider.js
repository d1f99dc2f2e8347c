import { createContext, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

const TOAST_MS = 3500;
const TOAST_WITH_ACTION_MS = 6000;

/** The stable functions that raise overlays; using them never re-renders a page. */
export const OverlayActionsContext = createContext(null);

/** The open question, the toast, and the topmost layer, which draws them. */
export const OverlayStateContext = createContext(null);

/** Holds the app's one question and one toast. */
export const OverlayProvider = ({ children }) => {
  const [question, setQuestion] = useState(null);
  const [toast, setToast] = useState(null);
  const [layers, setLayers] = useState([]);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(() => {
    let answerOpenQuestion = null;
    return {
      confirm: wording =>
        new Promise(resolve => {
          answerOpenQuestion?.(false);
          Keyboard.dismiss();
          answerOpenQuestion = isConfirmed => {
            answerOpenQuestion = null;
            setQuestion(null);
            resolve(isConfirmed);
          };
          setQuestion({ ...wording, answer: answerOpenQuestion });
        }),
      cancelQuestion: () => answerOpenQuestion?.(false),
      showToast: (text, options) => setToast({ text, ...options }),
      hideToast: () => setToast(null),
      addLayer: layer => {
        setLayers(open => [...open, layer].sort((one, other) => one.depth - other.depth));
        return () => setLayers(open => open.filter(other => other !== layer));
      },
    };
  }, []);

  const state = useMemo(
    () => ({ question, toast, topLayer: layers.at(-1) }),
    [question, toast, layers]
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>{children}</OverlayStateContext>
    </OverlayActionsContext>
  );
};
