/** Keeps a transaction over summaries well under Firestore's limit of 10 MiB. */
export const PLAYERS_PER_TRANSACTION = 200;
