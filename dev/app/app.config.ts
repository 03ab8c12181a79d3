// Expo transpiles only this file, so importing another TypeScript file needs a require hook.
import 'tsx/cjs';

export { default } from '../../mobile/app.config';
