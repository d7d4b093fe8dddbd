/** Set PREVIEW_URL to test a running `npm run dev` in place of starting both servers. */
export const USES_RUNNING_PREVIEW = process.env.PREVIEW_URL !== undefined;

export const PREVIEW_PORT = 8181;
export const API_PORT = USES_RUNNING_PREVIEW ? 8000 : 8100;
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
