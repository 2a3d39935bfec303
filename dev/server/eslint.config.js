export { default } from '../../server/eslint.config.js';
