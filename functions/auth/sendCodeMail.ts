import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@garaa/domain/auth/signIn';
import { AppError } from '@garaa/domain/common/errors';
import { logger } from 'firebase-functions/logger';
import { mailFrom, smtpUrl } from './parameters';

export type CodePurpose = 'signIn' | 'deleteAccount';

const ACTION_BY_PURPOSE: Record<CodePurpose, string> = {
  signIn: 'нэвтрэх',
  deleteAccount: 'бүртгэл устгах',
};

export async function sendCodeMail(
  purpose: CodePurpose,
  email: string,
  code: string,
): Promise<void> {
  // Imported on use, so that functions that send no mail start faster.
  const { createTransport } = await import('nodemailer');
  const action = ACTION_BY_PURPOSE[purpose];
  try {
    await createTransport(smtpUrl.value()).sendMail({
      from: mailFrom.value(),
      to: email,
      subject: `Гараа: ${action} код ${code}`,
      text: [
        `Таны ${action} код: ${code}`,
        `Код ${SIGN_IN_CODE_LIFETIME_MINUTES} минут хүчинтэй. Хэнд ч бүү хэлээрэй.`,
        'Та код хүсээгүй бол энэ захидлыг тоохгүй орхиж болно.',
      ].join('\n\n'),
    });
  } catch (error) {
    logger.error(`SMTP delivery failed: purpose=${purpose}`, error);
    throw new AppError('mail_failed', `SMTP delivery failed: purpose=${purpose}`);
  }
}
