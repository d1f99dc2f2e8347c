const LANGUAGE_KEY = 'language';

// With storage out of order the app still works, in the phone's own language.
const doWithout = () => null;

/** Restores the language that was chosen on this phone, if any, and stores each later choice. */
export const keepLanguage = async (translator, storage) => {
  const chosen = await storage.getItem(LANGUAGE_KEY).catch(doWithout);
  if (chosen) await translator.changeLanguage(chosen);
  translator.on('languageChanged', language =>
    storage.setItem(LANGUAGE_KEY, language).catch(doWithout)
  );
};
