import type { ReactElement } from 'react';
import { create } from 'zustand';

export interface OpenDialog {
  id: string;
  title: string;
  content: ReactElement;
  onClose(): void;
  /** Gets what the content threw while it was drawn. */
  onCrash(error: unknown): void;
}

/** The open dialogs, the one on top last. */
export const useDialogs = create<{ stack: OpenDialog[] }>(() => ({ stack: [] }));

/** Puts a new dialog on top, or updates an open one in its place. */
export function showDialog(dialog: OpenDialog): void {
  useDialogs.setState(({ stack }) => ({
    stack: stack.some(({ id }) => id === dialog.id)
      ? stack.map((open) => (open.id === dialog.id ? dialog : open))
      : [...stack, dialog],
  }));
}

export function removeDialog(id: string): void {
  useDialogs.setState(({ stack }) => ({ stack: stack.filter((open) => open.id !== id) }));
}
