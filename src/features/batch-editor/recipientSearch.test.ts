import {
  createRecipientIndex,
  listRecentRecipients,
  searchRecipientsByName,
  searchRecipientsByPhone,
} from './recipientSearch';

const index = createRecipientIndex(
  [
    ['Efua Mensah', '+233240000311'],
    ['Kwame Ɔpɔku', '+233551234024'],
    ['Ama Mensah-Boateng', '+233240000399'],
    ['Yaw Darko', '+233233000111'],
  ].map(([recipientName, recipientPhone]) => ({ recipientName, recipientPhone })),
);

const getNames = (recipients) => recipients.map(({ recipientName }) => recipientName);

describe('searchRecipientsByPhone', () => {
  it.each(['024', '024 000', '+23324', '+233 (0)24 0', '23324', '24'])(
    'matches the start of a number typed as "%s", most recent first',
    (query) => {
      expect(getNames(searchRecipientsByPhone(index, query))).toEqual([
        'Efua Mensah',
        'Ama Mensah-Boateng',
      ]);
    },
  );

  it('matches the last digits of a number', () => {
    expect(getNames(searchRecipientsByPhone(index, '0311'))).toEqual(['Efua Mensah']);
  });

  it('keeps suggesting while the country code is being typed', () => {
    expect(searchRecipientsByPhone(index, '+2')).toHaveLength(3);
  });

  it('returns nothing for an unknown number', () => {
    expect(searchRecipientsByPhone(index, '0209999999')).toEqual([]);
  });
});

describe('searchRecipientsByName', () => {
  it('matches the start of any word', () => {
    expect(getNames(searchRecipientsByName(index, 'boa'))).toEqual(['Ama Mensah-Boateng']);
  });

  it('ignores word order and case', () => {
    expect(getNames(searchRecipientsByName(index, 'MENSAH ef'))).toEqual(['Efua Mensah']);
  });

  it('matches ɔ typed as o', () => {
    expect(getNames(searchRecipientsByName(index, 'opoku'))).toEqual(['Kwame Ɔpɔku']);
  });

  it('returns nothing for a blank query', () => {
    expect(searchRecipientsByName(index, ' ')).toEqual([]);
  });
});

describe('listRecentRecipients', () => {
  it('leaves out the excluded numbers', () => {
    const recipients = listRecentRecipients(index, new Set(['+233240000311', '+233551234024']));

    expect(getNames(recipients)).toEqual(['Ama Mensah-Boateng', 'Yaw Darko']);
  });
});
