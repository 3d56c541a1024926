/** The local `PushGateway`: it keeps the token in memory, and tests fire its messages by hand. */
export function localGateway() {
  const handlers = new Set();
  const gateway = {
    device: undefined,
    register: async (token, platform) => void (gateway.device = { token, platform }),
    unregister: async () => void (gateway.device = undefined),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    fire: (message) => Promise.all([...handlers].map((handler) => handler(message))),
  };
  return gateway;
}
