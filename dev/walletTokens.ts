/** The stand-in wallet sheet returns one of these, and the ledger gateway acts it out. */
export const WALLET_TOKENS = {
  approve: 'dev-wallet-approve',
  decline: 'dev-wallet-decline',
  /** The request never reaches the gateway. */
  timeOut: 'dev-wallet-time-out',
  /** The gateway captures the charge, but its reply never arrives. */
  loseReply: 'dev-wallet-lose-reply',
} as const;
