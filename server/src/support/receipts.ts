import type { z } from 'zod';
import { InvalidInput } from './refusal';

/** A receipt comes back from a client, so it is input like any other, and grants nothing. */
export function readReceipt<Shape extends z.ZodType>(shape: Shape, text: string): z.output<Shape> {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    throw new InvalidInput({ receipt: { key: 'invalid' } });
  }
}
