import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';

export const MESSAGE = {
  alertId: 'alert1',
  title: 'Match booked',
  body: 'Tue 20:00',
  data: { fixtureId: 'fixture1' },
  staleAt: 1_800_000_000_000,
};

const { private: key, cert } = await generateCertificate(
  [{ name: 'commonName', value: 'localhost' }],
  {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: 'localhost' }] }],
  },
);

/** A TLS server on loopback that records requests and gives each the same JSON response. */
export async function startMockServer(testContext, status, responseBody) {
  const requests = [];
  const server = createSecureServer({ key, cert, allowHTTP1: true }, async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(JSON.stringify(responseBody));
  });
  await once(server.listen(0, 'localhost'), 'listening');
  testContext.after(() => server.close());
  return { requests, port: server.address().port, ca: cert };
}
