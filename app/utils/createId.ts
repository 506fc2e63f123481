import { randomUUID } from 'expo-crypto';

/** A client-generated record id, which makes a repeated create idempotent. */
export function createId(): string {
  return randomUUID();
}
