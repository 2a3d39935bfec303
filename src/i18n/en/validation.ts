export const validation = {
  required: 'This can’t be empty.',
  tooShort: 'Use at least {{min}} characters.',
  tooLong: 'Use {{max}} characters or fewer.',
  emailRequired: 'Enter your email.',
  emailInvalid: 'Enter an email like name@example.com.',
  phoneRequired: 'Enter a phone number.',
  phoneInvalid: 'Invalid phone number. Use 10 digits, like 024\u00A0123\u00A04567.',
  amountInvalid: 'Enter 0 to 50,000, with at most 2 decimals.',
} as const;
