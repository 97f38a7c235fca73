import { createFakeBackend } from './fake-backend';

const server = await createFakeBackend();
// Anyone who reaches this server can sign in as anyone, so it listens only on loopback.
const baseUrl = await server.listen({ host: '127.0.0.1', port: Number(process.env.PORT || 3000) });

console.log(`Fake backend: ${baseUrl} (canned transcripts; forgets everything when it stops)`);
console.log(`Failures:     curl -X PATCH ${baseUrl}/dev/behavior --json '{"statusCode":402}'`);
console.log('              statusCode: 402, 500 or null; hasDeadLinks; transcriptionDelayMs');
