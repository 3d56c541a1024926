import { joinForm } from '@sunday-school/core';
import { create } from 'zustand';
import { SERVER_URL } from '../constants/server';

/** The join code of a link that opened the app. It waits here while the user signs in. */
export const useInvitation = create<{ code?: string }>(() => ({}));

export const invitationLink = (code: string): string => `${SERVER_URL}/join/${code}`;

export function noteInvitation(url: string | null): void {
  const { data: code } = joinForm.shape.code.safeParse(/\/join\/(\w+)/.exec(url ?? '')?.[1]);
  if (code) useInvitation.setState({ code });
}
