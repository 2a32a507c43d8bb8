import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Gives a retry of the same content the same id, so that a lost response causes no duplicate. */
export function useRequestId() {
  const lastRequestRef = useRef<{ contentJson: string; id: string } | null>(null);
  return {
    getRequestId(content: unknown): string {
      const contentJson = JSON.stringify(content);
      if (lastRequestRef.current?.contentJson !== contentJson) {
        lastRequestRef.current = { contentJson, id: randomUUID() };
      }
      return lastRequestRef.current.id;
    },
    resetRequestId() {
      lastRequestRef.current = null;
    },
  };
}
