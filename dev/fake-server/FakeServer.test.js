import { randomUUID } from 'node:crypto';

import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openapi from '../../server/openapi.json';
import logins from '../logins.json';
import { startFakeServer } from '../testing/startFakeServer';
import { listOperations } from './openapi';

const ajv = addFormats(new Ajv({ strict: false }));
const ERROR_SCHEMA = { $ref: '#/components/schemas/ErrorResponse' };
const ID = randomUUID();
const LINE = { itemId: ID, quantity: '0.750' };
const SALE = {
  storeId: ID,
  method: 'cash',
  lines: [{ ...LINE, price: '12.00' }],
};

const BODIES_BY_PATH = {
  '/auth/login': logins.owner,
  '/auth/invite': {
    inviteCode: 'CODE',
    email: 'new@example.com',
    password: 'a password',
  },
  '/auth/register-business': {
    ownerName: 'Marta',
    email: 'marta@example.com',
    password: 'a password',
  },
  '/items': {
    name: 'Loin',
    categoryId: ID,
    unit: 'kg',
    price: '9.50',
    plu: '201',
  },
  '/stock/adjustments': {
    storeId: ID,
    itemId: ID,
    delta: '2.000',
    reason: 'Found',
  },
  '/sales': SALE,
  '/delivery-notes': {
    supplierId: ID,
    storeId: ID,
    number: 'A-1',
    date: '2027-01-09',
    lines: [{ ...LINE, unitCost: '7.00' }],
  },
  '/invoices': {
    supplierId: ID,
    number: 'F-1',
    date: '2027-01-09',
    noteIds: [ID],
  },
  '/payments': {
    direction: 'collection',
    partyId: ID,
    amount: '30.00',
    method: 'cash',
    date: '2027-01-09',
  },
  '/cash-sessions': { storeId: ID, openingFloat: '50.00' },
  '/time-entries/clock-in': { storeId: ID },
  '/time-entries/clock-out': {},
  '/leave-requests': { type: 'vacation', from: '2027-02-01', to: '2027-02-03' },
  '/transfers': { fromStoreId: ID, toStoreId: ID, lines: [LINE] },
  '/sync': {
    entries: [
      {
        clientId: ID,
        type: 'sale',
        deviceTime: '2027-01-09T10:00:00Z',
        payload: SALE,
      },
    ],
  },
  '/scale/tickets': [],
};

const jsonOperations = listOperations().filter(({ schema }) => schema);
const readOperations = jsonOperations.filter(
  ({ method, path }) => method === 'get' && !path.includes('{'),
);

let server;
let sendRequest;

beforeEach(async () => {
  let serverUrl, accessToken;
  ({ server, serverUrl } = await startFakeServer());
  sendRequest = async (method, path, body) => {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${accessToken}`,
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  };
  ({ accessToken } = (
    await sendRequest('POST', '/auth/login', logins.owner)
  ).body);
});

function listSchemaErrors(schema, body) {
  return ajv.validate({ ...schema, components: openapi.components }, body)
    ? []
    : ajv.errors;
}

test.each(Object.keys(BODIES_BY_PATH))(
  'the reply to POST %s matches openapi.json',
  async path => {
    const { schema, status } = jsonOperations.find(
      operation => operation.method === 'post' && operation.path === path,
    );

    const reply = await sendRequest('POST', path, BODIES_BY_PATH[path]);

    expect([reply.status, listSchemaErrors(schema, reply.body)]).toEqual([
      status,
      [],
    ]);
  },
);

test.each(readOperations)(
  'the reply to GET $path matches openapi.json',
  async ({ path, schema }) => {
    await Promise.all(
      Object.entries(BODIES_BY_PATH).map(entry =>
        sendRequest('POST', ...entry),
      ),
    );

    const reply = await sendRequest('GET', path);

    expect([reply.status, listSchemaErrors(schema, reply.body)]).toEqual([
      200,
      [],
    ]);
  },
);

test('a stored record is returned by its id', async () => {
  const created = await sendRequest('POST', '/items', BODIES_BY_PATH['/items']);

  const reply = await sendRequest('GET', `/items/${created.body.id}`);

  expect(reply.body).toMatchObject({ name: 'Loin', price: '9.50', plu: 201 });
});

test('the refusing mode answers a write in the error format', async () => {
  server.mode = 'refusing';

  const reply = await sendRequest('POST', '/sales', SALE);

  expect([reply.status, listSchemaErrors(ERROR_SCHEMA, reply.body)]).toEqual([
    422,
    [],
  ]);
});
