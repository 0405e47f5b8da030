// The stand-in behind IPC, for Jest: the server's modules cannot load under a phone preset.
import { startStandIn } from './standIn';

let standIn: any;

async function answer(method: string, args: any[]) {
  if (method !== 'start') return standIn[method](...args);
  standIn = await startStandIn(...args);
  return standIn.url;
}

process.on('message', ({ id, method, args }: any) => {
  answer(method, args).then(
    (result) => process.send!({ id, result }),
    (error) => process.send!({ id, error: String(error.stack) }),
  );
});
process.on('disconnect', () => process.exit());
