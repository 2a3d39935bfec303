// The operator commands on the development database, with mail printed instead of sent.
import { runAdminProgram } from '../../server/src/admin/run.ts';
import { LOCAL_DATABASE_URL } from '../../server/src/db/databases.ts';
import { printingMailer } from './printing-mailer.ts';

await runAdminProgram({ DATABASE_URL: LOCAL_DATABASE_URL, ...process.env }, () => printingMailer);
