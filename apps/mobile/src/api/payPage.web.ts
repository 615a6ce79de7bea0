export const RETURN_TO = 'web';

/** In this tab: a new one would be blocked as a pop-up, since it opens well after the tap. */
export const showPayPage = async (url: string): Promise<void> => window.location.assign(url);
