import type { DevicePlatform } from '@sunday-school/core';

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** The operator's relay has brought it to this phone already. */
  relayed?: boolean;
}

export interface PushGateway {
  register(token: string, platform: DevicePlatform): Promise<void>;
  unregister(): Promise<void>;
  /** Returns a function that stops listening. */
  onMessage(handler: (message: PushMessage) => unknown): () => void;
}

/** `unasked` for as long as the system would show its question, which Android does twice. */
export type NotificationPermission = 'granted' | 'denied' | 'unasked';

/** The system's notifications, as each platform offers them. */
export interface Notifier {
  /** Whether permission may be asked for without a tap. */
  asksUnprompted: boolean;
  permission(ask: boolean): Promise<NotificationPermission>;
  /** Undefined where the platform or the build gives none. */
  deviceToken(): Promise<{ token: string; platform: DevicePlatform } | undefined>;
  show(message: PushMessage): Promise<void>;
  onTap(listener: (id: string) => void): () => void;
}
