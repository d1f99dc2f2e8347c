/** A browser has no keychain for a face or finger to guard, so it always uses the password. */
export const biometrics = { isEnrolled: async () => false };
