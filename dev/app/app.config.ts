export { default } from '../../mobile/app.config.ts';
