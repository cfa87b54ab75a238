const FIRST_PORT = Number(process.env.E2E_PORT ?? 18400);

const PORTS = {
  PREVIEW_PORT: FIRST_PORT,
  API_PORT: FIRST_PORT + 1,
  SECOND_API_PORT: FIRST_PORT + 2,
};

module.exports = {
  PORTS,
  PREVIEW_URL: `http://127.0.0.1:${PORTS.PREVIEW_PORT}`,
  API_URL: `http://127.0.0.1:${PORTS.API_PORT}`,
};
