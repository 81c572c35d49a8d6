import { STORED_PLAYER_DATA } from '../../../../src/data/privacy';
import { sendMail } from '../mailer';
import { buildGuardianMail } from '../mails';

jest.mock('firebase-functions/logger');

const mail = buildGuardianMail(
  { displayName: '<a href="x">Ana</a>\n111111\n', email: 'ana@example.com' },
  '123456',
);

test("a guardian's mail lists the stored data and keeps the player's name as text", () => {
  for (const { text } of Object.values(STORED_PLAYER_DATA)) {
    expect(mail.text).toContain(text);
  }
  expect(mail.html).not.toContain('<a');
  expect(mail.text.match(/^\d+$/gm)).toEqual(['123456']);
});

test('sendMail names the cause when SMTP is not configured', async () => {
  jest.replaceProperty(process, 'env', {});
  await expect(sendMail('guardian@example.com', mail)).rejects.toMatchObject({
    details: {
      reason: 'mailNotConfigured',
      userMessage: expect.stringContaining("Email isn't set up"),
    },
  });
});
