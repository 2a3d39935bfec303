import { describe, expect, it } from 'vitest';
import { runAdminCommand } from '../support/admin.ts';
import { createVendor } from '../support/factories.ts';
import { startInbox } from '../support/smtp.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

describe('set-approval', () => {
  it('mails the decision and its note as plain text', async () => {
    const { email } = await createVendor(server, { approvalStatus: 'pending' });
    const inbox = await startInbox(server);

    await runAdminCommand(server, 'set-approval', email, 'rejected', '--note', '<b>No licence</b>');

    expect(await inbox.readMail()).toMatchObject({
      to: { text: email },
      html: false,
      text: expect.stringContaining('Reason: <b>No licence</b>'),
    });
  });

  it('keeps the decision and warns when the mail fails', async () => {
    const vendor = await createVendor(server, { approvalStatus: 'pending' });
    server.mailer = { send: () => Promise.reject(new Error('Connection refused')) };

    const output = await runAdminCommand(server, 'set-approval', vendor.email, 'approved');

    expect(output).toContain(`${vendor.email} was not mailed: Connection refused`);
    expect((await vendor.client.get('/vendor')).body.approvalStatus).toBe('approved');
  });
});
