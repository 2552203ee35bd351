// A bridge whose "site" is this terminal: each line typed is a message, and replies are printed.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createInterface } from 'node:readline';
import { Bridge } from './bridge';

const eventsUrl = process.env.EVENTS_URL;
const secret = process.env.SECRET;
const port = process.env.BRIDGE_PORT ?? '4000';
const print = (line: string): void => void process.stdout.write(`${line}\n`);

if (!eventsUrl || !secret) {
  print('Set EVENTS_URL and SECRET to the values that Settings > Connectors shows.');
  process.exit(1);
}

const bridge = new Bridge({
  eventsUrl,
  secret,
  deliver: reply => print(`To ${reply.to}: ${reply.body}`),
});
const server = createServer(bridge.listener).listen(Number(port), '127.0.0.1');
await once(server, 'listening');
print(`The reply address is http://127.0.0.1:${port}/. Type a message and press Enter.`);

for await (const body of createInterface(process.stdin)) {
  const from = { id: 'lucia', name: 'Lucía Herrera' };
  const message = { id: randomUUID(), channel: 'social', from, body };
  const answer = await bridge.post('message.received', message).catch(() => null);
  if (!answer) print(`Nothing answers at ${eventsUrl}.`);
  else print(answer.ok ? 'In the inbox.' : `Refused: ${await answer.text()}`);
}
server.close();
