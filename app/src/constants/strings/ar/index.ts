import account from './account.json';
import general from './general.json';
import learning from './learning.json';
import social from './social.json';

export { default as languageNames } from './language-names.json';
export const strings = { ...general, ...account, ...social, ...learning };
