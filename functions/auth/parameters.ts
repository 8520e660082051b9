import { defineSecret, defineString } from 'firebase-functions/params';

export const smtpUrl = defineSecret('SMTP_URL');
export const signInCodeSecret = defineSecret('SIGN_IN_CODE_SECRET');
export const mailFrom = defineString('MAIL_FROM');
