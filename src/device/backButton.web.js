/** A page cannot take over its browser's Back. */
export const backButton = { take: () => undefined };
