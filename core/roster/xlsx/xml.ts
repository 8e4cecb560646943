import { Tokenizer } from 'htmlparser2';

export type Attributes = Record<string, string | undefined>;

export interface XmlVisitor {
  open(tag: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(tag: string): void;
}

/** Most tags have none, and share this. */
const NO_ATTRIBUTES: Attributes = {};

export function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/**
 * Visits each tag by its name without a namespace prefix. Throws when the XML is cut short.
 * The library's `Parser` would add a quarter to the time that a workbook takes.
 */
export function walkXml(xml: string, visitor: XmlVisitor): void {
  const open: string[] = [];
  let attributes = NO_ATTRIBUTES;
  let name = '';
  let value = '';
  const enter = (): void => visitor.open(open[open.length - 1]!, attributes);
  const leave = (): void => {
    const tag = open.pop() ?? '';
    visitor.close?.(tag);
  };
  const ignore = (): void => {};
  const tokenizer = new Tokenizer(
    { xmlMode: true, decodeEntities: xml.includes('&') },
    {
      onopentagname(start, end) {
        open.push(withoutPrefix(xml.slice(start, end)));
        attributes = NO_ATTRIBUTES;
      },
      onattribname(start, end) {
        if (attributes === NO_ATTRIBUTES) attributes = {};
        name = xml.slice(start, end);
        value = '';
      },
      onattribdata: (start, end) => (value += xml.slice(start, end)),
      onattribentity: (code) => (value += String.fromCodePoint(code)),
      onattribend: () => (attributes[name] = value),
      onopentagend: enter,
      onselfclosingtag() {
        enter();
        leave();
      },
      onclosetag: leave,
      ontext: (start, end) => visitor.text?.(xml.slice(start, end)),
      ontextentity: (code) => visitor.text?.(String.fromCodePoint(code)),
      oncdata: (start, end, closing) => visitor.text?.(xml.slice(start, end - closing)),
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
      onend: ignore,
    },
  );
  tokenizer.write(xml);
  if (open.length > 0) throw new Error('The XML is cut short.');
}

export function tagsNamed(name: string, xml: string): Attributes[] {
  const found: Attributes[] = [];
  walkXml(xml, {
    open(tag, attributes) {
      if (tag === name) found.push(attributes);
    },
  });
  return found;
}
