/** The longest texts that the forms and the server take. */
export const MAX_NAME_LENGTH = 80;
/** A member's phone numbers and e-mail addresses together. */
export const MAX_CONTACTS = 10;
export const MAX_LEVEL_NAME_LENGTH = 40;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_AREA_LENGTH = 160;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_HOUSE_RULES_LENGTH = 4000;
export const MAX_MEMBER_NOTES_LENGTH = 2000;
export const MAX_BIO_LENGTH = 1000;
export const MAX_REASON_LENGTH = 200;
export const MAX_ADJUSTMENT_REASON_LENGTH = 300;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_NOTICE_TITLE_LENGTH = 120;
export const MAX_NOTICE_LENGTH = 4000;
export const MAX_INQUIRY_LENGTH = 2000;
export const MAX_REPORT_LENGTH = 500;
