import { useContext, useState } from 'react';
import { useDrafts, type FormDraft } from '../state/drafts';
import { AccountContext } from './useAccount';

interface DraftOfForm<Values> {
  /** What was being typed when the app was last closed. */
  found?: FormDraft<Values>;
  keep(draft: FormDraft<Values> | undefined): void;
}

/** Keeps a form's typing in storage under `name`. Without a name it keeps nothing. */
export function useFormDraft<Values>(name: string | undefined): DraftOfForm<Values> {
  const drafts = useContext(AccountContext)?.session.drafts;
  const key = name ? (`form:${name}` as const) : undefined;
  const [found] = useState(() => key && (useDrafts.getState().drafts[key] as FormDraft<Values>));
  return { found, keep: (draft) => key && drafts?.set(key, draft) };
}
