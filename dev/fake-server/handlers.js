// A handler takes `{ records, member, body, params, query }` and returns the reply's values.
const Big = require('big.js');

const ACTION_STATUSES = {
  approve: 'approved',
  cancel: 'cancelled',
  close: 'closed',
  receive: 'received',
  reject: 'rejected',
  send: 'sent',
  void: 'voided',
};

class Refusal extends Error {
  constructor(status, code, message) {
    super(message);
    Object.assign(this, { status, code });
  }
}

function issueTokens(member) {
  if (!member) {
    throw new Refusal(401, 'not_authenticated', 'Sign in to continue.');
  }
  const claims = {
    sub: member.id,
    role: member.role,
    businessId: member.businessId,
  };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return {
    accessToken: `unsigned.${payload}.${member.id}`,
    refreshToken: member.id,
    member,
  };
}

function addMember(records, values) {
  const [business] = records.listRecords('/business');
  return records.addRecord('/members', {
    businessId: business.id,
    status: 'active',
    canSell: true,
    ...values,
  });
}

function addSale({ records, member, body }) {
  const lines = body.lines.map(line => ({
    ...records.findRecord('/items', line.itemId),
    ...line,
    lineTotal: new Big(line.quantity).times(line.price).toFixed(2),
  }));
  return records.addRecord('/sales', {
    ...body,
    lines,
    total: lines
      .reduce((sum, line) => sum.plus(line.lineTotal), new Big(0))
      .toFixed(2),
    memberId: member.id,
    memberName: member.name,
    ticketNumber: records.listRecords('/sales').length + 1,
  });
}

function findOpenEntry({ records, member }) {
  return records
    .listRecords('/time-entries')
    .find(entry => entry.memberId === member.id && !entry.clockOut);
}

const ENTRY_HANDLERS = {
  sale: addSale,
  clockIn: ({ records, member, body }) =>
    records.addRecord('/time-entries', {
      ...body,
      memberId: member.id,
      clockIn: body.at,
    }),
  clockOut: request =>
    Object.assign(findOpenEntry(request) ?? {}, { clockOut: request.body.at }),
};

/** Applies a sale or clock entry once per client id. `/entries` keeps their order of arrival. */
function addEntry(type, { records, member, body }) {
  const entry = records.addRecord('/entries', {
    clientId: body.clientId,
    type,
    memberId: member.id,
    body,
  });
  entry.record ??= ENTRY_HANDLERS[type]({
    records,
    member,
    body: { at: entry.at, ...body },
  });
  return entry.record;
}

function syncEntries(request) {
  const results = request.body.entries.map(
    ({ clientId, type, deviceTime, payload }) => {
      if (request.refusal) {
        request.records.addRecord('/sync/rejections', { clientId });
        return { clientId, status: 'rejected', error: request.refusal };
      }
      const { ticketNumber } = addEntry(type, {
        ...request,
        body: { ...payload, clientId, at: deviceTime },
      });
      return { clientId, status: 'accepted', ticketNumber };
    },
  );
  return { results };
}

const HANDLERS_BY_ROUTE = {
  'post /auth/login': ({ records, body }) =>
    issueTokens(
      records
        .listRecords('/members')
        .find(
          ({ email, password }) =>
            email === body.email && password === body.password,
        ),
    ),
  'post /auth/refresh': ({ records, body }) =>
    issueTokens(records.findRecord('/members', body.refreshToken)),
  'post /auth/invite': ({ records, body }) =>
    issueTokens(
      addMember(records, { ...body, name: body.email, role: 'employee' }),
    ),
  'post /auth/register-business': ({ records, body }) =>
    issueTokens(
      addMember(records, { ...body, name: body.ownerName, role: 'owner' }),
    ),
  'get /profile': ({ records, member }) => ({
    email: member.email,
    member,
    business: records.listRecords('/business')[0],
    stores: records.listRecords('/stores'),
  }),
  'get /catalog': ({ records, query }) => ({
    storeId: query.storeId,
    openCashSessionId: records
      .listRecords('/cash-sessions')
      .find(session => !session.closedAt)?.id,
    categories: records.listRecords('/categories'),
    items: records.listRecords('/items'),
    customers: records.listRecords('/customers').map(customer => ({
      ...customer,
      availableCredit: customer.creditLimit,
    })),
  }),
  'get /items': ({ records }) => ({
    results: records
      .listRecords('/items')
      .map(item => ({ ...item, stockQuantity: '0' })),
  }),
  'get /stock': ({ records }) => ({
    results: records
      .listRecords('/items')
      .map(item => ({ ...item, itemId: item.id })),
  }),
  'get /dashboard': ({ records }) => ({
    recentSales: records.listRecords('/sales').slice(-10).reverse(),
  }),
  'get /time-entries/summary': request => ({
    openEntry: findOpenEntry(request),
  }),
  'post /sales': request => addEntry('sale', request),
  'post /time-entries/clock-in': request => addEntry('clockIn', request),
  'post /time-entries/clock-out': request => addEntry('clockOut', request),
  'post /sync': syncEntries,
};

/** Stores, lists, returns and updates the records of any resource that has no handler of its own. */
function handleResource(
  { method, path },
  { records, member, body, params, query },
) {
  const [resourcePath, action] = path.split(/\/\{\w+\}\/?/);
  const [recordId] = Object.values(params);
  if (!recordId) {
    const matchesQuery = record =>
      Object.entries(query).every(
        ([name, value]) => String(record[name] ?? value) === value,
      );
    return method === 'get'
      ? { results: records.listRecords(path).filter(matchesQuery).reverse() }
      : records.addRecord(path, {
          memberId: member.id,
          memberName: member.name,
          openedByName: member.name,
          ...body,
        });
  }

  const record = records.findRecord(resourcePath, recordId);
  if (!record) {
    throw new Refusal(404, 'not_found', "We couldn't find that record.");
  }
  const now = new Date().toISOString();
  const actionValues = {
    close: {
      closedAt: now,
      closedByName: member.name,
      difference: '0',
      adjustedDifference: '0',
    },
    void: { voidedAt: now, voidReason: body?.reason },
  };
  return Object.assign(
    record,
    { status: ACTION_STATUSES[action] ?? record.status },
    actionValues[action],
    body,
  );
}

function getHandler(operation) {
  return (
    HANDLERS_BY_ROUTE[`${operation.method} ${operation.path}`] ??
    (request => handleResource(operation, request))
  );
}

module.exports = { getHandler, Refusal };
