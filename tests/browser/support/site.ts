export const SITE_FOLDER = process.env.SITE_FOLDER ?? 'dist';
export const SITE_PORT = Number(process.env.SITE_PORT ?? 4873);
export const SITE_URL = `http://127.0.0.1:${SITE_PORT}/`;
