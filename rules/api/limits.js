// How much the API takes. An address may be a whole classroom.
export const RATE_LIMITS = {
  requestsPerAccount: { count: 1200, seconds: 60 },
  requestsPerAddress: { count: 3000, seconds: 60 },
  passwordsPerAddress: { count: 1000, seconds: 900 },
  guessesPerEmailAndAddress: { count: 10, seconds: 900 },
  guessesPerEmail: { count: 100, seconds: 3600 },
  wrongCodesPerAccount: { count: 10, seconds: 900 },
  wrongCodesPerAddress: { count: 60, seconds: 900 },
  countsPerWrongCode: { count: 1, seconds: 900 },
};
export const SOCKET_RATE = { count: 30, seconds: 10 };
export const MOST_BODY_BYTES = 32 * 1024;
/** Room for ten years of past goals. */
export const MOST_PROFILE_BYTES = 192 * 1024;
export const MOST_SOCKET_MESSAGE_BYTES = 4 * 1024;
export const MOST_SOCKETS_PER_ACCOUNT = 10;
/** Signing in once more signs the oldest device out. */
export const MOST_TOKENS_PER_ACCOUNT = 50;
