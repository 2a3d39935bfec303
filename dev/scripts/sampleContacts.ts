/** The settings behind the support and privacy links of the About screen. */
export const SAMPLE_CONTACTS = {
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
  SUPPORT_EMAIL: 'support@example.com',
  SUPPORT_PHONE: '+233200000000',
};
