const { fork } = require('node:child_process');

/** Starts the real server in a child process, outside Jest's module system. */
module.exports = async function startServerProcess() {
  const serverProcess = fork(require.resolve('./server-process.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.TEST_API_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The test server ended with exitCode=${exitCode}`)),
    );
  });
};
