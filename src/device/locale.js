/** The phone's language as a bare code, such as 'uz'. */
export const deviceLanguage = () =>
  new Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0];
