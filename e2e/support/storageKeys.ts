/** Where the web app keeps its tokens. */
export const CREDENTIALS_KEY = 'session.credentials';
