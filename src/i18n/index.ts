export * from './formats';
export {t} from './translate';
