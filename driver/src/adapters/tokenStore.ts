export interface TokenStore {
  /** Rejects while the keychain is unavailable, which does not mean that the driver is signed out. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
