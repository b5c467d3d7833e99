export {createStyleHook} from './createStyleHook';
export {DisplayProvider, useDisplay} from './DisplayProvider';
export {navigationTheme} from './navigationTheme';
export * from './tokens';
