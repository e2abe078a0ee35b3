export { detectLanguage as default } from './detect';
