import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for the life of a form, so that sending it again after a lost answer creates nothing twice. */
export function useNewId(): string {
  return useState(randomUUID)[0];
}
