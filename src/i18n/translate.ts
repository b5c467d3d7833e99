import {I18n} from 'i18n-js';
import {common} from './en/common';
import {phone} from './en/phone';
import {watch} from './en/watch';

const en = {common, watch, phone};

/** The dotted paths of the strings and plural groups in `Tree`. */
type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | {other: string}
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export const i18n = new I18n({en});

// The default makes one pass per placeholder, so it would also expand a
// placeholder that the user typed into a title.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    String(values[name]),
  );

export function t(
  key: KeyPath<typeof en>,
  values?: Record<string, string | number>,
): string {
  return i18n.t(key, values);
}
