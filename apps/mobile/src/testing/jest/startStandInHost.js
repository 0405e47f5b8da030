const { fork } = require('node:child_process');
const { once } = require('node:events');

/** One process serves the whole run, and ends when Jest does. */
module.exports = async function startStandInHost() {
  const host = fork(require.resolve('../../../../../testing/standInHost.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const [url] = await Promise.race([once(host, 'message'), once(host, 'exit')]);
  if (typeof url !== 'string') throw new Error('The stand-in did not start');
  process.env.STAND_IN_HOST = url;
  host.unref();
  host.channel.unref();
};
