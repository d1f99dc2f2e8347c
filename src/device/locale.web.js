/** The browser's language as a bare code, such as 'uz'. */
export const deviceLanguage = () => navigator.language.split('-')[0];
