import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** The files of a self-signed certificate for 127.0.0.1. */
export function certificate(folder) {
  const files = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  const options =
    '-x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    ['req', ...options.split(' '), '-out', files.TLS_CERT, '-keyout', files.TLS_KEY],
    { stdio: 'ignore' },
  );
  return files;
}
