import { Argument, Option, type Command } from 'commander';
import { APPROVAL_STATUSES, type ApprovalStatus } from '../domain/statuses.ts';
import { createApprovalMail } from '../mail/messages.ts';
import { selectVendors } from '../modules/vendors/queries.ts';
import type { Vendor } from '../modules/vendors/schemas.ts';
import { setApproval } from '../modules/vendors/service.ts';
import { addCommand, printResult, type AdminRuntime, type OutputOptions } from './command.ts';
import { parseNoteOption } from './option-parsers.ts';
import { formatTable } from './table.ts';

function formatVendors(vendors: Vendor[]): string {
  return formatTable(
    ['EMAIL', 'STATUS', 'BUSINESS', 'TYPE', 'CITY', 'CONTACT', 'PHONE'],
    vendors.map((vendor) => [
      vendor.email,
      vendor.approvalStatus,
      vendor.businessName,
      vendor.vendorType,
      vendor.cityName,
      vendor.contactName,
      vendor.contactPhone,
    ]),
  );
}

/** The decision is already saved, so a mail failure is a warning. Running it again resends. */
async function mailDecision(runtime: AdminRuntime, vendor: Vendor): Promise<void> {
  try {
    await runtime.getMailer().send(createApprovalMail(vendor));
  } catch (error) {
    const { message } = error as Error;
    runtime.writeWarning(`The status is saved, but ${vendor.email} was not mailed: ${message}\n`);
  }
}

export function addVendorCommands(program: Command, runtime: AdminRuntime): void {
  addCommand(program, 'list-vendors', 'list the vendors, oldest first')
    .addOption(new Option('--status <status>', 'only this status').choices(APPROVAL_STATUSES))
    .action(async (options: OutputOptions & { status?: ApprovalStatus }) => {
      const vendors = await selectVendors(runtime.getContext().pool, options.status);
      printResult(runtime, options, vendors, formatVendors(vendors));
    });

  addCommand(program, 'set-approval <email>', "set a vendor's approval status, and mail them")
    .addArgument(new Argument('<status>', 'the new status').choices(APPROVAL_STATUSES))
    .option('--note <text>', 'the reason shown to a rejected or suspended vendor', parseNoteOption)
    .action(
      async (
        email: string,
        approvalStatus: ApprovalStatus,
        options: OutputOptions & { note?: string },
      ) => {
        const command = { email, approvalStatus, note: options.note };
        const vendor = await setApproval(runtime.getContext(), command);
        printResult(runtime, options, vendor, formatVendors([vendor]));
        await mailDecision(runtime, vendor);
      },
    );
}
