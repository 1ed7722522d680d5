const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);

export const PORTS = {
  api: BASE_PORT,
  register: BASE_PORT + 1,
  mail: BASE_PORT + 2,
  preview: BASE_PORT + 3,
};

export const API_URL = `http://localhost:${PORTS.api}`;
export const REGISTER_URL = `http://127.0.0.1:${PORTS.register}`;
/** E2E_PREVIEW_URL names a preview that is already running, which saves bundling another. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${PORTS.preview}`;

/** Journeys together make more register requests than one real key may. */
export const REGISTER_RATE_LIMIT = 100_000;
