import { CHAT_LINE_FIXTURES } from './fixtures/chatLines';
import { CHAT_MESSAGE_FIXTURES } from './fixtures/chatMessages';
import { PAYMENT_REMARK_FIXTURES } from './fixtures/paymentRemarks';
import { TABLE_FIXTURES } from './fixtures/tables';
import { parseStopList } from './parseStopList';

describe.each([
  ['chat lines', CHAT_LINE_FIXTURES],
  ['chat messages', CHAT_MESSAGE_FIXTURES],
  ['remarks about payment', PAYMENT_REMARK_FIXTURES],
  ['tables', TABLE_FIXTURES],
])('%s', (_kind, fixtures) => {
  it.each(fixtures)('reads $name', ({ text, expectedRows }) => {
    expect(parseStopList(text)).toMatchObject(expectedRows);
  });
});
