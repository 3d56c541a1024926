/**
 * Runs in the page. Holds back each request, each answer and each turn at the queue by a random time,
 * so that a flow which goes on before the app has finished a step fails here and not by chance.
 */
export function jitter(most) {
  const pause = () => new Promise((resolve) => setTimeout(resolve, Math.random() * most));

  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    const { onloadend } = this;
    this.onloadend = (event) => pause().then(() => onloadend?.call(this, event));
    void pause().then(() => send.call(this, body));
  };

  // A blank page has no locks.
  if (!isSecureContext) return;
  const { request } = LockManager.prototype;
  LockManager.prototype.request = function (name, work) {
    return request.call(this, name, () => pause().then(work));
  };
}
