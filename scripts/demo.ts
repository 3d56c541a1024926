import { untilStopped } from '../server/src/cli/serve';
import { explain, startTrial } from './sample/trial';

const stopped = untilStopped();
const server = await startTrial().catch(explain);
await stopped;
await server.stop();
