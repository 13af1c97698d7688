import './primitives.css';

import type { HTMLAttributes } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';

import type { BareTextProps, ViewProps } from './types';

type Attributes = HTMLAttributes<HTMLElement>;

/** A tree of the lists of styles seen so far, so that each list is turned into CSS once. */
interface StyleList {
  longer?: WeakMap<object, StyleList>;
  css?: Attributes;
}

const NO_STYLES: StyleList = {};

function followedBy(list: StyleList, style: unknown): StyleList {
  if (!style) return list;
  if (Array.isArray(style)) return style.reduce(followedBy, list);
  list.longer ??= new WeakMap();
  let longer = list.longer.get(style);
  if (!longer) list.longer.set(style, (longer = {}));
  return longer;
}

/** The attributes of an element, whose `kind` is a class in primitives.css. */
export function domProps(kind: string, props: ViewProps | BareTextProps): Attributes {
  const { style, children } = props;
  const css = (followedBy(NO_STYLES, style).css ??= createElement('div', { style }).props);
  const dom: Record<string, unknown> = {
    className: `${kind} ${css.className ?? ''}`,
    style: css.style,
    children,
  };
  for (const name in props) {
    if (name === 'role' || name.startsWith('aria-')) dom[name] = props[name as keyof typeof props];
  }
  return dom;
}
