/** One Android runtime permission. Both methods resolve true when granted. */
export interface Permission {
  check(): Promise<boolean>;
  request(): Promise<boolean>;
}
