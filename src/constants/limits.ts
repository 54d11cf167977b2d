/** In Unicode code points, as the server counts them. */
export const MAX_PROMPT_LENGTH = 4000;
export const MAX_PHOTO_EDGE = 1568;
export const MAX_ATTACHMENT_COUNT = 4;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGNUP_CREDITS = 50;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_TITLE_LENGTH = 200;
