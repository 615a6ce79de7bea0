/** The longest texts that the forms and the server take. */
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_NOTICE_TITLE_LENGTH = 120;
export const MAX_NOTICE_LENGTH = 4000;
export const MAX_INQUIRY_LENGTH = 2000;
