type Attributes = Record<string, string | boolean | ((event: Event) => void) | undefined>;
export type Child = Node | string | false | null | undefined;

const isShown = (child: Child): child is Node | string => Boolean(child);

/** Strings become text nodes, so nothing that anyone types is ever read as markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Attributes = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const node = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) {
    if (typeof value === 'function') node.addEventListener(name.replace(/^on/, ''), value);
    else if (value) node.setAttribute(name, value === true ? '' : value);
  }
  node.append(...children.filter(isShown));
  return node;
}

export function button(attributes: Attributes, ...children: Child[]): HTMLButtonElement {
  return element('button', { type: 'button', ...attributes }, ...children);
}

/** Makes `wanted` the children of `parent` without touching those already in place. */
export function arrange(parent: Element, wanted: Element[]): void {
  for (const child of [...parent.children]) if (!wanted.includes(child)) child.remove();
  wanted.forEach((child, place) => {
    const present = parent.children[place] ?? null;
    if (present !== child) parent.insertBefore(child, present);
  });
}

export interface View {
  node: HTMLElement;
  update(): void;
  focus(): void;
}
