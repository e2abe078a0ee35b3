// Speaks the model process's protocol, and misbehaves as a job's text tells it to.
process.on('disconnect', () => process.exit());
process.on('message', ({ text }) => {
  if (text === 'crash') process.kill(process.pid, 'SIGKILL');
  if (text === 'hang') return;
  process.send({ type: 'result', text: String(process.pid), memoryBytes: text === 'grow' ? 2 ** 40 : 0 });
});
process.send({ type: 'ready' });
